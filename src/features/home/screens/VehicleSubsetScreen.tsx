export function VehicleSubsetScreen() {
  return null;
}
