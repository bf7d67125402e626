import {useDueReminders} from '../hooks/useDueReminders';
import {useNotices} from '../hooks/useNotices';

/** Mount it once, after the root navigator, while a depot is open. */
export function NoticeDispatcher() {
  useNotices();
  useDueReminders();
  return null;
}
