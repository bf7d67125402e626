import {useAlertToasts} from '../hooks/useAlertToasts';

/** Mount it once, after the root navigator, while a depot is open. */
export function AlertPresenter() {
  useAlertToasts();
  return null;
}
