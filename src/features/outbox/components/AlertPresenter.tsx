import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Pill, Sheet} from '../../../shared/components';
import {SPACING} from '../../../theme';
import {useAlertToasts} from '../hooks/useAlertToasts';

/** Shows alerts as toasts, and lists the vehicles that do not fit in one. */
export function AlertPresenter() {
  const {t} = useTranslation();
  const {expandedGroup, closeGroup} = useAlertToasts();
  if (!expandedGroup) {
    return null;
  }
  return (
    <Sheet
      isVisible
      title={t(`outbox.cause.${expandedGroup.cause}`)}
      onClose={closeGroup}
      footer={<Button label={t('common.done')} onPress={closeGroup} />}
    >
      <View style={styles.codes}>
        {expandedGroup.vehicleCodes.map(code => (
          <Pill key={code} label={code} tone="problem" />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  codes: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
