import {useContext, useEffect, useId} from 'react';
import {ToastStateContext} from './toastContext';
import {ToastStack} from './ToastStack';
import {useToast} from './useToast';

interface ToastHostProps {
  edge: 'top' | 'bottom';
}

/** Draws the toasts inside a native modal, which would otherwise cover them. */
export function ToastHost({edge}: ToastHostProps) {
  const hostId = useId();
  const {registerHost} = useToast();
  const {toasts, activeHostId} = useContext(ToastStateContext);
  useEffect(() => registerHost(hostId), [hostId, registerHost]);

  return activeHostId === hostId ? (
    <ToastStack toasts={toasts} edge={edge} />
  ) : null;
}
