import {useTranslation} from 'react-i18next';
import {Screen, ScreenHeader} from '../../../shared/components';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {VehicleNotFound} from '../components/VehicleNotFound';

/** Replaces a screen whose vehicle is not in the active depot. */
export function VehicleNotFoundScreen() {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader leading="back" title={t('vehicles.vehicle')} />}
      banner={<OfflineBanner />}
    >
      <VehicleNotFound onGoBack={navigation.goBack} />
    </Screen>
  );
}
