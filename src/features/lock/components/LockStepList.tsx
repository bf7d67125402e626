import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {LOCK_STEPS, type LockStep} from '../../../domain/lock/lockCommand';
import {AppText, Card, Icon} from '../../../shared/components';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {SPACING, useTheme} from '../../../theme';

interface LockStepListProps {
  /** Null once every step is complete. */
  currentStep: LockStep | null;
}

export function LockStepList({currentStep}: LockStepListProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  useAnnouncement(
    t(
      currentStep
        ? `lock.steps.${currentStep}.active`
        : 'lock.steps.confirming.complete',
    ),
  );

  const indicators = {
    complete: <Icon name="checkmark-circle" size={22} color="functional" />,
    active: <ActivityIndicator color={colors.primary} />,
    pending: <Icon name="ellipse-outline" size={22} color="textSecondary" />,
  };

  function getStepStatus(step: LockStep): keyof typeof indicators {
    if (step === currentStep) {
      return 'active';
    }
    return currentStep &&
      LOCK_STEPS.indexOf(step) > LOCK_STEPS.indexOf(currentStep)
      ? 'pending'
      : 'complete';
  }

  return (
    <Card style={styles.list}>
      {LOCK_STEPS.map(step => {
        const status = getStepStatus(step);
        return (
          <View key={step} style={styles.row}>
            <View style={styles.indicator}>{indicators[status]}</View>
            <AppText
              variant={status === 'active' ? 'bodyStrong' : 'body'}
              color={status === 'pending' ? 'textSecondary' : 'text'}
              style={styles.label}
            >
              {t(`lock.steps.${step}.${status}`)}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {flex: 1},
});
