export function OpenTasksScreen() {
  return null;
}
