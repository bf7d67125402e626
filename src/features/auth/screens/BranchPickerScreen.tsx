import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Button,
  Callout,
  IconTile,
  RadioCard,
  SkeletonList,
} from '../../../shared/components';
import {SPACING} from '../../../theme';
import {AuthLayout} from '../components/AuthLayout';
import {useBranchPicker} from '../hooks/useBranchPicker';

function getHeadingKeys({
  isLoading,
  isOffline,
  branches,
}: ReturnType<typeof useBranchPicker>) {
  if (isLoading) {
    return isOffline
      ? (['offlineTitle', 'offlineMessage'] as const)
      : (['loadingTitle', 'loadingSubtitle'] as const);
  }
  return branches.length === 0
    ? (['noBranchesTitle', 'noBranchesMessage'] as const)
    : (['title', 'subtitle'] as const);
}

export function BranchPickerScreen() {
  const {t} = useTranslation();
  const picker = useBranchPicker();
  const {isLoading, selectedBranch} = picker;
  const [titleKey, subtitleKey] = getHeadingKeys(picker);
  const hasDepots = Boolean(selectedBranch?.depots.length);

  return (
    <AuthLayout>
      <View>
        <AppText role="heading" variant="title">
          {t(`auth.branch.${titleKey}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`auth.branch.${subtitleKey}`)}
        </AppText>
      </View>
      {isLoading ? (
        <SkeletonList rowCount={2} />
      ) : (
        <View role="radiogroup" style={styles.branches}>
          {picker.branches.map(({id, name, depots}) => {
            const depotCount = t('auth.branch.depotCount', {
              count: depots.length,
            });
            return (
              <RadioCard
                key={id}
                title={name}
                subtitle={
                  id === picker.defaultBranchId
                    ? `${t('auth.branch.default')} · ${depotCount}`
                    : depotCount
                }
                leading={<IconTile icon="business-outline" />}
                isSelected={id === selectedBranch?.id}
                onPress={() => picker.selectBranch(id)}
              />
            );
          })}
          {selectedBranch && !hasDepots && (
            <Callout
              icon="information-circle"
              message={t('auth.branch.noDepots')}
            />
          )}
        </View>
      )}
      <View>
        {hasDepots || isLoading ? (
          <Button
            label={t('auth.branch.continue')}
            isDisabled={isLoading}
            onPress={picker.openSelectedBranch}
          />
        ) : (
          <Button
            label={t('auth.branch.checkAgain')}
            onPress={picker.reloadBranches}
          />
        )}
        <Button
          label={t('settings.signOut.action')}
          variant="link"
          onPress={picker.signOut}
        />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  branches: {gap: SPACING.sm},
});
