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

export interface ToastActions {
  /** Shows and announces `toast`. `success`, the default, and `error` play a haptic. */
  showToast(toast: ToastInput): void;
  dismissToast(toastId: number): void;
  /** Makes `hostId` the host that draws toasts until the result is called. */
  registerHost(hostId: string): () => void;
}

export interface ToastState {
  toasts: Toast[];
  /** The host in the topmost modal, or undefined when no modal is open. */
  activeHostId?: string;
}

export const ToastActionsContext = createContext<ToastActions | null>(null);
export const ToastStateContext = createContext<ToastState>({toasts: []});
