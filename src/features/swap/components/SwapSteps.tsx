import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../shared/components';
import {createStyles, RADIUS, SPACING} from '../../../theme';

const SWAP_STEPS = ['open', 'replace', 'lock'] as const;
export type SwapStep = (typeof SWAP_STEPS)[number];

interface SwapStepsProps {
  currentStep: SwapStep;
}

export function SwapSteps({currentStep}: SwapStepsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const currentIndex = SWAP_STEPS.indexOf(currentStep);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t(`swap.steps.${currentStep}`)}
      aria-valuemin={0}
      aria-valuemax={SWAP_STEPS.length}
      aria-valuenow={currentIndex}
      style={styles.steps}
    >
      {SWAP_STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reached]} />
          <AppText
            variant="label"
            color={step === currentStep ? 'primary' : 'textSecondary'}
            numberOfLines={1}
          >
            {t(`swap.steps.${step}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  steps: {flexDirection: 'row', gap: 6, paddingTop: SPACING.xs},
  step: {flex: 1, gap: 6},
  bar: {height: 4, borderRadius: RADIUS.round, backgroundColor: colors.border},
  reached: {backgroundColor: colors.primary},
}));
