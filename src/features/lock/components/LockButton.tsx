import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../shared/components';
import {LOCK_ACTION_ICONS} from '../../../shared/icons';
import {selectVehicle} from '../../../store/fleet/fleet.selectors';
import {useAppSelector} from '../../../store/hooks';
import {LockSheet} from './LockSheet';

interface LockButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  vehicleId: string;
}

export function LockButton({vehicleId, size, style}: LockButtonProps) {
  const {t} = useTranslation();
  const vehicle = useAppSelector(state => selectVehicle(state, vehicleId));
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        label={t('lock.button')}
        icon={LOCK_ACTION_ICONS.unlock}
        variant="secondary"
        size={size}
        style={style}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && vehicle && (
        <LockSheet vehicle={vehicle} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
