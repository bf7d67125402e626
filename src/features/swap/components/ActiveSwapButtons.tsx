import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../../shared/components';
import {LOCK_FAILURES} from '../../lock/lockFailures';
import type {ActiveSwap} from '../hooks/useActiveSwap';

interface ActiveSwapButtonsProps {
  swap: ActiveSwap;
}

export function ActiveSwapButtons({swap}: ActiveSwapButtonsProps) {
  const {t} = useTranslation();
  const {progress, isSaving} = swap;

  if (progress?.status === 'failed') {
    const {isPermanent} = LOCK_FAILURES[progress.reason];
    return (
      <ButtonRow>
        <Button
          label={t('swap.finishManually')}
          variant={isPermanent ? 'primary' : 'secondary'}
          isLoading={isSaving}
          onPress={swap.finishManually}
        />
        {!isPermanent && (
          <Button
            label={t('common.retry')}
            icon="refresh"
            isDisabled={isSaving}
            onPress={swap.retryCommand}
          />
        )}
      </ButtonRow>
    );
  }
  const runningAction = progress?.status === 'running' && progress.action;
  return (
    <Button
      label={t('common.done')}
      icon="checkmark"
      isDisabled={runningAction === 'open_battery'}
      isLoading={runningAction === 'lock' || isSaving}
      onPress={swap.lockAndFinish}
    />
  );
}
