import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../domain/vehicle';
import {Button, ListRow} from '../../../shared/components';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {VEHICLE_TYPE_ICONS} from '../../../shared/icons';
import {
  selectActiveDepotId,
  selectBranches,
} from '../../../store/directory/directory.selectors';
import {switchDepot} from '../../../store/directory/directory.thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import type {DepotMatch} from '../hooks/useCodeLookup';

interface DepotMatchOfferProps {
  match: DepotMatch;
  onSelect(vehicle: Vehicle): void;
}

/** A match is in the active depot when its code is ambiguous or the fleet is still loading. */
export function DepotMatchOffer({match, onSelect}: DepotMatchOfferProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {vehicle, depot} = match;
  const isActiveDepot = useAppSelector(selectActiveDepotId) === depot.id;
  const branch = useAppSelector(selectBranches).find(
    ({id}) => id === depot.branchId,
  );
  const names = {code: vehicle.code, depot: depot.name};
  const title = t('scan.lookup.match', names);
  const details = [t(`domain.vehicleType.${vehicle.type}`), branch?.name];
  useAnnouncement(title);

  async function openVehicle() {
    await dispatch(switchDepot(depot.id));
    onSelect(vehicle);
  }

  return (
    <>
      <ListRow
        icon={VEHICLE_TYPE_ICONS[vehicle.type]}
        tone="location"
        title={title}
        subtitle={details.filter(Boolean).join(' · ')}
      />
      <Button
        label={t(isActiveDepot ? 'scan.show' : 'scan.lookup.switch', names)}
        icon={isActiveDepot ? undefined : 'swap-horizontal'}
        onPress={openVehicle}
      />
    </>
  );
}
