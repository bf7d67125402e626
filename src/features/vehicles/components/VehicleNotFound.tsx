import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, EmptyState, SkeletonList} from '../../../shared/components';
import {selectIsFleetLoaded} from '../../../store/fleet/fleet.selectors';
import {useAppSelector} from '../../../store/hooks';
import {SPACING} from '../../../theme';

interface VehicleNotFoundProps {
  onGoBack(): void;
}

/** Shows a skeleton until the depot has loaded, since the vehicle may yet arrive. */
export function VehicleNotFound({onGoBack}: VehicleNotFoundProps) {
  const {t} = useTranslation();
  const isFleetLoaded = useAppSelector(selectIsFleetLoaded);
  if (!isFleetLoaded) {
    return (
      <View style={styles.skeleton}>
        <SkeletonList />
      </View>
    );
  }
  return (
    <EmptyState
      illustration={{icon: {mdi: 'map-marker-question-outline'}}}
      tone="other"
      title={t('vehicles.notFound.title')}
      message={t('vehicles.notFound.message')}
    >
      <Button label={t('vehicles.notFound.goBack')} onPress={onGoBack} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: {padding: SPACING.lg},
});
