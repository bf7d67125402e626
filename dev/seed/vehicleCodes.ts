import type {VehicleType} from '../../src/domain/vehicleTypes';

const CODE_PREFIXES: Record<VehicleType, string> = {
  scooter: 'SC',
  ebike: 'EB',
  moped: 'MP',
  car: 'CR',
};

export type CodeGenerator = (type: VehicleType) => string;

/** The generator numbers each type consecutively and skips `reservedCodes`. */
export function createCodeGenerator(
  reservedCodes: string[] = [],
): CodeGenerator {
  const lastNumbers: Record<VehicleType, number> = {
    scooter: 1000,
    ebike: 400,
    moped: 200,
    car: 10,
  };
  return function generateCode(type): string {
    lastNumbers[type] += 1;
    const code = `${CODE_PREFIXES[type]}-${String(lastNumbers[type]).padStart(4, '0')}`;
    return reservedCodes.includes(code) ? generateCode(type) : code;
  };
}
