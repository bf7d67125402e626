export function FleetMapScreen() {
  return null;
}
