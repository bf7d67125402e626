import {useEffect, useMemo, useRef, useState, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {SECOND_MS} from '../../domain/time';
import {useDependencies} from '../hooks/useDependencies';
import {
  ToastActionsContext,
  ToastStateContext,
  type Toast,
  type ToastActions,
} from './toastContext';
import {ToastStack} from './ToastStack';

const DURATION_MS_BY_KIND = {
  success: 5 * SECOND_MS,
  info: 5 * SECOND_MS,
  error: 10 * SECOND_MS,
};
const MAX_TOAST_COUNT = 3;

interface ToastProviderProps {
  children: ReactNode;
}

/** A new toast replaces the one of its kind. Errors accumulate, so none is missed. */
function appendToast(toasts: Toast[], newToast: Toast): Toast[] {
  const retainedToasts = toasts.filter(({kind, message}) =>
    kind === 'error'
      ? message !== newToast.message
      : kind !== newToast.kind && newToast.kind !== 'error',
  );
  return [...retainedToasts, newToast].slice(-MAX_TOAST_COUNT);
}

export function ToastProvider({children}: ToastProviderProps) {
  const {clock, haptics} = useDependencies();
  const [toasts, setToasts] = useState<Toast[]>([]);
  const [hostIds, setHostIds] = useState<string[]>([]);
  const nextToastId = useRef(0);

  const actions = useMemo<ToastActions>(
    () => ({
      showToast({kind = 'success', ...input}) {
        const durationMs = DURATION_MS_BY_KIND[kind];
        const toast = {
          ...input,
          kind,
          durationMs,
          id: nextToastId.current++,
          expiresAt: clock.getTimeMs() + durationMs,
        };
        setToasts(current => appendToast(current, toast));
        AccessibilityInfo.announceForAccessibility(input.message);
        if (kind !== 'info') {
          haptics.playFeedback(kind);
        }
      },
      dismissToast: toastId =>
        setToasts(current => current.filter(({id}) => id !== toastId)),
      registerHost(hostId, layer) {
        setHostIds(current =>
          layer === 'modal' ? [...current, hostId] : [hostId, ...current],
        );
        return () => setHostIds(current => current.filter(id => id !== hostId));
      },
    }),
    [clock, haptics],
  );

  useEffect(() => {
    const cancelTimers = toasts.map(({id, expiresAt}) =>
      clock.startTimer(expiresAt - clock.getTimeMs(), () =>
        actions.dismissToast(id),
      ),
    );
    return () => cancelTimers.forEach(cancelTimer => cancelTimer());
  }, [actions, clock, toasts]);

  const activeHostId = hostIds.at(-1);
  const state = useMemo(() => ({toasts, activeHostId}), [toasts, activeHostId]);

  return (
    <ToastActionsContext value={actions}>
      <ToastStateContext value={state}>
        {children}
        {activeHostId === undefined && (
          <ToastStack toasts={toasts} placement="aboveTabBar" />
        )}
      </ToastStateContext>
    </ToastActionsContext>
  );
}
