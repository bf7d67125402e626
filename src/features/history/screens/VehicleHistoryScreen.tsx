export function VehicleHistoryScreen() {
  return null;
}
