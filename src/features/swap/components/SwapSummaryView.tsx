import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import {Button, Card, EmptyState} from '../../../shared/components';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {SPACING} from '../../../theme';
import type {SwapResult} from '../hooks/useActiveSwap';
import {LockResultRow} from './LockResultRow';
import {NextSwap} from './NextSwap';
import {StateResultRow} from './StateResultRow';
import {SwapLayout} from './SwapLayout';

interface SwapSummaryViewProps {
  vehicle: Vehicle;
  result: SwapResult;
}

export function SwapSummaryView({vehicle, result}: SwapSummaryViewProps) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  useAnnouncement(t('swap.summary.title'));

  return (
    <SwapLayout
      vehicle={vehicle}
      footer={
        <Button
          label={t('swap.summary.scanNext')}
          icon="scan"
          onPress={() => navigation.popTo('Main', {screen: 'Scan'})}
        />
      }
    >
      <EmptyState
        illustration={{icon: 'checkmark-done'}}
        tone="functional"
        title={t('swap.summary.title')}
      />
      <Card style={styles.results}>
        <LockResultRow
          vehicleId={vehicle.id}
          isConfirmed={result.isLockConfirmed}
        />
        <StateResultRow vehicle={vehicle} result={result.state} />
      </Card>
      <NextSwap currentVehicle={vehicle} />
    </SwapLayout>
  );
}

const styles = StyleSheet.create({
  results: {gap: SPACING.md},
});
