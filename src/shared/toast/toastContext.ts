import {createContext} from 'react';

export interface ToastInput {
  message: string;
  kind?: 'success' | 'info' | 'error';
  action?: {label: string; onPress(): unknown};
}

export interface Toast extends ToastInput {
  id: number;
  kind: NonNullable<ToastInput['kind']>;
  durationMs: number;
  /** Device time at which the toast is dismissed. */
  expiresAt: number;
}

export type ToastLayer = 'screen' | 'modal';

export interface ToastActions {
  /** Shows and announces `toast`. `success`, the default, and `error` play a haptic. */
  showToast(toast: ToastInput): void;
  dismissToast(toastId: number): void;
  /** Returns a function that removes the host. */
  registerHost(hostId: string, layer: ToastLayer): () => void;
}

interface ToastState {
  toasts: Toast[];
  /** The topmost modal's host, otherwise the focused screen's, if it has one. */
  activeHostId?: string;
}

export const ToastActionsContext = createContext<ToastActions | null>(null);
export const ToastStateContext = createContext<ToastState>({toasts: []});
