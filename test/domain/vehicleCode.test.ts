import {
  findVehicleByCode,
  findVehicleByShortForm,
  listCodeSpellings,
  searchVehiclesByCode,
} from '../../src/domain/vehicleCode';

const buildFleet = (...codes) => codes.map(code => ({code}));
const FLEET = buildFleet('SC-1042', 'SC-10420', 'SC-104', 'VÉLO 7', '2');

describe('findVehicleByCode', () => {
  it.each([
    'SC-1042',
    '  sc 1042\n',
    'sc1042',
    'S.C_10/42',
    'SC–1042',
    'ＳＣ－１０４２',
    '\uFEFFSC\u00A01042',
    'SC%201042',
    'https://ride.example/v/SC-1042',
    'HTTPS://RIDE.EXAMPLE/V/SC-1042/',
    'https://ride.example/vehicles/sc1042/unlock?utm_source=qr',
    'https://ride.example/scan?lang=en&code=sc+1042',
    'https://ride.example/scan?code=SC%2D1042&broken=%E0%A4',
    'https://ride.example/#/vehicle/sc_1042',
    'https://ride.example/v/2/SC-1042?v=2',
    'https://link.example/?to=https%3A%2F%2Fride.example%2Fv%2FSC-1042',
    'ride.example/v/SC-1042',
    'operator://SC-1042',
  ])('finds SC-1042 from %j', input => {
    expect(findVehicleByCode(FLEET, input)?.code).toBe('SC-1042');
  });

  it.each(['velo7', 've\u0301lo-7', 'https://ride.example/V%C3%A9lo%207'])(
    'ignores accents in %j',
    input => {
      expect(findVehicleByCode(FLEET, input)?.code).toBe('VÉLO 7');
    },
  );

  it.each([
    ['empty input', ' - '],
    ['a prefix', 'SC-10'],
    ['a suffix', '1042'],
    ['a longer code', 'SC-104200'],
    ['a code in the host', 'https://sc-1042/help'],
    ['a parameter name', 'https://ride.example/?sc-1042=off'],
    ['a version beside an unknown code', 'https://ride.example/2/SC-9999?v=2'],
    ['two codes', 'https://ride.example/SC-1042?previous=SC-104'],
    ['oversized input', `SC-1042${' '.repeat(5000)}`],
  ])('finds nothing for %s', (_description, input) => {
    expect(findVehicleByCode(FLEET, input)).toBeUndefined();
  });

  it.each([
    ['a12-3', 'A12-3'],
    ['A123', undefined],
  ])('resolves %j among colliding codes to %j', (input, expectedCode) => {
    const fleet = buildFleet('A1-23', 'A12-3');

    expect(findVehicleByCode(fleet, input)?.code).toBe(expectedCode);
  });

  it('keeps letters of other scripts', () => {
    const fleet = buildFleet('Ж-12', 'Д-12');

    expect(findVehicleByCode(fleet, 'д 12')?.code).toBe('Д-12');
  });
});

describe('findVehicleByShortForm', () => {
  const fleet = buildFleet('MP-0217', 'SC-1217', 'CR-0031', 'EB-0031', 'VAN');

  it.each(['217', '0217', 'mp 217', 'MP-O217'])(
    'finds MP-0217 from %j',
    input => {
      expect(findVehicleByShortForm(fleet, input)?.code).toBe('MP-0217');
    },
  );

  it.each([
    ['empty input', ' '],
    ['the end of a number', '17'],
    ['the start of a number', 'MP-021'],
    ['other letters', 'EB-217'],
    ['a number that two vehicles share', '31'],
  ])('finds nothing for %s', (_description, input) => {
    expect(findVehicleByShortForm(fleet, input)).toBeUndefined();
  });
});

describe('searchVehiclesByCode', () => {
  it('ranks a whole code, a short form, a prefix and a substring in that order', () => {
    const fleet = buildFleet('1-42', '420', '7', 'SC-0042', '4_2');

    expect(searchVehiclesByCode(fleet, '42')).toEqual(
      buildFleet('4_2', 'SC-0042', '420', '1-42'),
    );
  });

  it('accepts a pasted URL', () => {
    expect(searchVehiclesByCode(FLEET, 'https://ride.example/sc104')).toEqual(
      buildFleet('SC-104'),
    );
  });

  it('matches nothing for separators alone', () => {
    expect(searchVehiclesByCode(FLEET, '-')).toEqual([]);
  });
});

describe('listCodeSpellings', () => {
  it.each([
    'sc 1042',
    'SC1042',
    'https://ride.example/vehicles/sc_1042/unlock',
  ])('includes SC-1042 for %j', input => {
    expect(listCodeSpellings(input)).toContain('SC-1042');
  });

  it('stays within the 30 values of an `in` query', () => {
    const url = 'https://ride.example/a-11/b-22/c-33/d-44/e-55/f-66';

    expect(listCodeSpellings(url)).toHaveLength(30);
  });
});
