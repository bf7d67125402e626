export function ReportDamageScreen() {
  return null;
}
