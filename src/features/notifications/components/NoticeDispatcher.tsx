export function NoticeDispatcher() {
  return null;
}
