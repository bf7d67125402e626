import {FILLED_ACTION_ICONS} from '../actionIcons';
import type {LockProgress} from '../hooks/useLockCommand';
import {LockFailure} from './LockFailure';
import {LockStatusIcon} from './LockStatusIcon';
import {LockStepList} from './LockStepList';

interface LockProgressViewProps {
  progress: LockProgress;
}

/** The steps of a running or confirmed command, or the cause of its failure. */
export function LockProgressView({progress}: LockProgressViewProps) {
  if (progress.status === 'failed') {
    return <LockFailure reason={progress.reason} />;
  }
  const isRunning = progress.status === 'running';
  return (
    <>
      <LockStatusIcon
        icon={
          isRunning ? FILLED_ACTION_ICONS[progress.action] : {mdi: 'check-bold'}
        }
        tone={isRunning ? 'primary' : 'functional'}
        isAnimated={isRunning}
      />
      <LockStepList currentStep={isRunning ? progress.step : null} />
    </>
  );
}
