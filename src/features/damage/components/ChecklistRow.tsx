import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {InspectionResult} from '../../../domain/task';
import type {ChecklistItem} from '../../../domain/vehicleTypes';
import {
  AppText,
  Card,
  ConfirmDialog,
  Icon,
  Touchable,
} from '../../../shared/components';
import {createStyles, SPACING} from '../../../theme';

const RESULT_ICONS = {
  passed: {name: 'checkmark-circle', color: 'functional'},
  failed: {name: 'alert-circle', color: 'problem'},
  unanswered: {name: 'ellipse-outline', color: 'textSecondary'},
} as const;

interface ChecklistRowProps {
  item: ChecklistItem;
  result: InspectionResult | undefined;
  hasDraft: boolean;
  hasKnownDamage: boolean;
  onPass(item: ChecklistItem): void;
  onDamagePress(item: ChecklistItem): void;
}

export function ChecklistRow({
  item,
  result,
  hasDraft,
  hasKnownDamage,
  onPass,
  onDamagePress,
}: ChecklistRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isConfirming, setIsConfirming] = useState(false);
  const status = result?.result ?? 'unanswered';
  const isFailed = status === 'failed';
  const name = t(`damage.checklist.${item.id}.name`);
  const hint = t(
    isFailed ? 'damage.inspection.failed' : `damage.checklist.${item.id}.hint`,
  );

  function passItem() {
    setIsConfirming(false);
    onPass(item);
  }

  return (
    <Card style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={status === 'passed'}
        aria-label={t('damage.inspection.pass', {name})}
        accessibilityHint={hint}
        onPress={isFailed ? () => setIsConfirming(true) : passItem}
        style={styles.passButton}
      >
        <Icon size={30} {...RESULT_ICONS[status]} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText
            variant="caption"
            color={isFailed ? 'problem' : 'textSecondary'}
          >
            {hint}
          </AppText>
          {!isFailed && (hasDraft || hasKnownDamage) && (
            <AppText variant="label" color="service">
              {t(
                hasDraft
                  ? 'damage.draft.title'
                  : 'damage.inspection.knownDamage',
              )}
            </AppText>
          )}
        </View>
      </Touchable>
      <Touchable
        aria-label={t(
          isFailed ? 'damage.inspection.openReport' : 'damage.inspection.fail',
          {name},
        )}
        onPress={() => onDamagePress(item)}
        style={[styles.damageButton, isFailed && styles.failed]}
      >
        <Icon
          name={isFailed ? 'document-text-outline' : 'camera-outline'}
          size={22}
          color={isFailed ? 'problem' : 'textSecondary'}
        />
        <AppText variant="label" color={isFailed ? 'problem' : 'textSecondary'}>
          {t(isFailed ? 'damage.inspection.view' : 'damage.inspection.damage')}
        </AppText>
      </Touchable>
      <ConfirmDialog
        isVisible={isConfirming}
        icon="checkmark-circle-outline"
        title={name}
        message={t('damage.inspection.overrideMessage')}
        confirmLabel={t('damage.inspection.override')}
        onConfirm={passItem}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  row: {flexDirection: 'row', overflow: 'hidden', padding: 0},
  passButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.md,
  },
  text: {flex: 1},
  damageButton: {
    minWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  failed: {backgroundColor: colors.problemTint},
}));
