import {useTranslation} from 'react-i18next';
import {Button, IconButton, type ButtonProps} from '../../../shared/components';
import {useLockCommand} from '../hooks/useLockCommand';
import {useLockResultToast} from '../hooks/useLockResultToast';

interface RingButtonProps extends Pick<
  ButtonProps,
  'variant' | 'size' | 'style'
> {
  vehicleId: string;
  isIconOnly?: boolean;
}

export function RingButton({
  vehicleId,
  variant = 'secondary',
  size,
  style,
  isIconOnly = false,
}: RingButtonProps) {
  const {t} = useTranslation();
  const {progress, runCommand} = useLockCommand<'ring'>(vehicleId);
  const showResultToast = useLockResultToast(vehicleId);
  const isRunning = progress?.status === 'running';

  async function ringVehicle() {
    const result = await runCommand('ring');
    if (result) {
      showResultToast('ring', result);
    }
  }

  return isIconOnly ? (
    <IconButton
      accessibilityLabel={t('lock.actions.ring.label')}
      icon={isRunning ? {mdi: 'bluetooth-audio'} : 'volume-high-outline'}
      isDisabled={isRunning}
      variant={variant}
      style={style}
      onPress={ringVehicle}
    />
  ) : (
    <Button
      label={t('lock.actions.ring.label')}
      icon="volume-high-outline"
      isLoading={isRunning}
      variant={variant}
      size={size}
      style={style}
      onPress={ringVehicle}
    />
  );
}
