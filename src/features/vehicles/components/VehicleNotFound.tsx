import {useTranslation} from 'react-i18next';
import {Button, EmptyState} from '../../../shared/components';
import {selectIsFleetLoaded} from '../../../store/fleet/fleet.selectors';
import {useAppSelector} from '../../../store/hooks';
import {FleetPlaceholder} from './FleetPlaceholder';

interface VehicleNotFoundProps {
  onGoBack(): void;
}

/** Shows a placeholder until the depot has loaded, since the vehicle may yet arrive. */
export function VehicleNotFound({onGoBack}: VehicleNotFoundProps) {
  const {t} = useTranslation();
  const isFleetLoaded = useAppSelector(selectIsFleetLoaded);
  if (!isFleetLoaded) {
    return <FleetPlaceholder />;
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
