import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../shared/components';
import {useDirections} from '../hooks/useDirections';

interface NavigateButtonProps extends Pick<
  ButtonProps,
  'variant' | 'size' | 'style'
> {
  vehicleId: string;
}

/** Opens the phone's maps app at the vehicle. Disabled when it has no position. */
export function NavigateButton({
  vehicleId,
  ...buttonProps
}: NavigateButtonProps) {
  const {t} = useTranslation();
  const {hasPosition, openDirections} = useDirections(vehicleId);
  return (
    <Button
      label={t('vehicles.navigate')}
      icon="navigate-outline"
      variant="secondary"
      isDisabled={!hasPosition}
      onPress={openDirections}
      {...buttonProps}
    />
  );
}
