/** Shared by the Functions emulator and the simulated vehicles only. */
export const DEV_BLE_MASTER_SECRET = 'fleetwright-emulator-master-secret';
