import {useContext, useId, useLayoutEffect} from 'react';
import {ToastStateContext, type ToastLayer} from './toastContext';
import {ToastStack, type ToastPlacement} from './ToastStack';
import {useToast} from './useToast';

interface ToastHostProps {
  /** A native modal needs its own host, because it covers the screen's toasts. */
  layer?: ToastLayer;
  placement?: ToastPlacement;
}

/** Draws the toasts while it is the topmost host. */
export function ToastHost({
  layer = 'modal',
  placement = 'inline',
}: ToastHostProps) {
  const hostId = useId();
  const {registerHost} = useToast();
  const {toasts, activeHostId} = useContext(ToastStateContext);
  useLayoutEffect(
    () => registerHost(hostId, layer),
    [hostId, layer, registerHost],
  );

  return activeHostId === hostId ? (
    <ToastStack toasts={toasts} placement={placement} />
  ) : null;
}
