export function groupByVehicleId<Item extends {vehicleId: string}>(
  items: Item[],
): Map<string, Item[]> {
  const itemsByVehicleId = new Map<string, Item[]>();
  for (const item of items) {
    const group = itemsByVehicleId.get(item.vehicleId) ?? [];
    group.push(item);
    itemsByVehicleId.set(item.vehicleId, group);
  }
  return itemsByVehicleId;
}
