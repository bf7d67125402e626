export function BulkActionScreen() {
  return null;
}
