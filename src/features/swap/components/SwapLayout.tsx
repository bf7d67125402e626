import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import {Screen, ScreenHeader} from '../../../shared/components';
import {SPACING} from '../../../theme';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {SwapSteps, type SwapStep} from './SwapSteps';

interface SwapLayoutProps {
  vehicle: Vehicle;
  /** Omit before the swap has started and after it has ended. */
  step?: SwapStep;
  footer?: ReactNode;
  children: ReactNode;
}

export function SwapLayout({vehicle, step, footer, children}: SwapLayoutProps) {
  const {t} = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader
          leading="close"
          title={t('domain.taskCategory.battery_swap')}
          subtitle={`${vehicle.code} · ${t(`domain.vehicleType.${vehicle.type}`)}`}
        >
          {step && <SwapSteps currentStep={step} />}
        </ScreenHeader>
      }
      banner={<OfflineBanner />}
      footer={footer}
    >
      <View style={styles.content}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: SPACING.md},
});
