import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import {AppText, Button, Card, Icon} from '../../../shared/components';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {SPACING} from '../../../theme';
import type {SwapResult} from '../hooks/useActiveSwap';
import {LockResultRow} from './LockResultRow';
import {NextSwap} from './NextSwap';
import {StateResultRow} from './StateResultRow';
import {SwapLayout} from './SwapLayout';

/** Below this height a large headline would push the next swap off the screen. */
const COMPACT_WINDOW_HEIGHT = 760;

interface SwapSummaryViewProps {
  vehicle: Vehicle;
  result: SwapResult;
  onScanNext(): void;
}

export function SwapSummaryView({
  vehicle,
  result,
  onScanNext,
}: SwapSummaryViewProps) {
  const {t} = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  useAnnouncement(t('swap.summary.title'));

  return (
    <SwapLayout
      vehicle={vehicle}
      footer={
        <Button
          label={t('swap.summary.scanNext')}
          icon="scan"
          onPress={onScanNext}
        />
      }
    >
      <View style={[styles.headline, isCompact && styles.compactHeadline]}>
        <Icon
          name="checkmark-circle"
          color="functional"
          size={isCompact ? 32 : 104}
        />
        <AppText role="heading" variant="title">
          {t('swap.summary.title')}
        </AppText>
      </View>
      <Card style={styles.results}>
        <LockResultRow vehicle={vehicle} isConfirmed={result.isLockConfirmed} />
        <StateResultRow vehicle={vehicle} result={result.state} />
      </Card>
      <NextSwap currentVehicle={vehicle} />
    </SwapLayout>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  compactHeadline: {flexDirection: 'row'},
  results: {gap: SPACING.md},
});
