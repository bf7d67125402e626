export function DamageReportScreen() {
  return null;
}
