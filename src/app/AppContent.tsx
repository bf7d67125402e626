import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {LaunchScreen} from '../features/auth/screens/LaunchScreen';
import {RecoveryScreen} from '../features/recovery/screens/RecoveryScreen';
import {useDependencies} from '../shared/hooks/useDependencies';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectSessionStatus} from '../store/session/session.slice';
import {restoreSession} from '../store/session/session.thunks';
import {RootNavigator} from './navigation/RootNavigator';

function renderRecoveryScreen({resetErrorBoundary}: FallbackProps) {
  return <RecoveryScreen cause="renderError" onRetry={resetErrorBoundary} />;
}

/** The store is outside the error boundary, so the outbox keeps sending after a render error. */
export function AppContent() {
  const dispatch = useAppDispatch();
  const {crashReporter} = useDependencies();
  const sessionStatus = useAppSelector(selectSessionStatus);

  if (sessionStatus === 'restoring') {
    return <LaunchScreen />;
  }
  if (sessionStatus === 'restoreFailed') {
    return (
      <RecoveryScreen
        cause="storageError"
        onRetry={() => dispatch(restoreSession())}
      />
    );
  }
  return (
    <ErrorBoundary
      fallbackRender={renderRecoveryScreen}
      onError={error => crashReporter.recordError(error)}
    >
      <RootNavigator />
    </ErrorBoundary>
  );
}
