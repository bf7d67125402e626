export function VehicleProfileScreen() {
  return null;
}
