interface Coded {
  code: string;
}

/** Everything except digits and the letters of the main scripts. */
const NON_ALPHANUMERIC = /[^0-9A-Z\u00c0-\u02af\u0370-\u1fff\u3040-\ud7ff]+/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** A web origin, a host without a scheme, or an app's own scheme. */
const URL_PREFIX =
  /^(https?:\/\/[^/?#]*|([\w-]+\.)+[a-z]{2,}(?=[/?#])|[a-z][\w+.-]*:\/\/)/i;
const QUERY_PARAMETER_NAME = /[^/?#&;=]*=/g;
const URL_DELIMITER = /[/?#&;]/;
const MAX_URL_FLAG_LENGTH = 2;
const MAX_INPUT_LENGTH = 2048;
const CODE_SEPARATORS = ['-', '', ' ', '_'];
/** The limit of Firestore's `in` operator. */
const MAX_SPELLING_COUNT = 30;
const MAX_SPELLING_LENGTH = 128;

/** Removes case, accents, spaces and separators from `text`. */
function normalizeVehicleCode(text: string): string {
  return text.normalize('NFKD').toUpperCase().replace(NON_ALPHANUMERIC, '');
}

export function compareByCode(first: Coded, second: Coded): number {
  if (first.code === second.code) {
    return 0;
  }
  return first.code < second.code ? -1 : 1;
}

function decodePercentEscapes(text: string): string {
  return text.replace(/(%[0-9a-f]{2})+/gi, escapes => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

const hasDigit = (text: string) => /\d/.test(text);

/** Returns the parts of `input` that can be a whole code, the likeliest first. */
function listCodeCandidates(input: string): string[] {
  if (input.length > MAX_INPUT_LENGTH) {
    return [];
  }
  const text = input.trim();
  const encodedParts = URL_PREFIX.test(text)
    ? text
        .replace(URL_PREFIX, '')
        .replace(QUERY_PARAMETER_NAME, '')
        .split(URL_DELIMITER)
    : [text];
  const parts = encodedParts
    .map(part => decodePercentEscapes(part).trim())
    .flatMap(part => (URL_PREFIX.test(part) ? listCodeCandidates(part) : part))
    .filter(part => normalizeVehicleCode(part) !== '')
    .reverse();
  // Beside a longer part with a digit, the 2 of `/v/2/` or `?v=2` is not a code.
  const longParts = parts.filter(part => part.length > MAX_URL_FLAG_LENGTH);
  const candidates = longParts.some(hasDigit) ? longParts : parts;
  return [
    ...candidates.filter(hasDigit),
    ...candidates.filter(part => !hasDigit(part)),
  ];
}

/**
 * Returns the vehicle whose whole code is `input`, or is a path segment, query
 * value or fragment of the URL `input`. An ambiguous `input` matches nothing.
 */
export function findVehicleByCode<Vehicle extends Coded>(
  vehicles: readonly Vehicle[],
  input: string,
): Vehicle | undefined {
  const candidates = listCodeCandidates(input);
  const normalizedCandidates = new Set(candidates.map(normalizeVehicleCode));
  const matches = vehicles.filter(({code}) =>
    normalizedCandidates.has(normalizeVehicleCode(code)),
  );
  if (matches.length <= 1) {
    return matches[0];
  }
  // Only the spelling distinguishes codes such as A1-23 and A12-3.
  const matchedCodes = new Set(
    matches.map(({code}) => normalizeVehicleCode(code)),
  );
  const exactMatches = matches.filter(({code}) =>
    candidates.some(part => part.toUpperCase() === code.toUpperCase()),
  );
  return matchedCodes.size === 1 && exactMatches.length === 1
    ? exactMatches[0]
    : undefined;
}

/** For the normalized code MP0217, the short forms are 217, 0217, MP217 and MPO217. */
function buildShortFormPattern(query: string): RegExp {
  const source = query
    .replace(/\D(?=\d)/g, letter => `${letter}0*`)
    .replaceAll('O', '[O0]');
  return new RegExp(`(^|\\D)0*${source}$`);
}

/**
 * Returns the only vehicle whose code `input` abbreviates by omitting its letters
 * or leading zeros. The letter O also matches a zero.
 */
export function findVehicleByShortForm<Vehicle extends Coded>(
  vehicles: readonly Vehicle[],
  input: string,
): Vehicle | undefined {
  const query = normalizeVehicleCode(input);
  if (!hasDigit(query) || query.length > MAX_SPELLING_LENGTH) {
    return undefined;
  }
  const pattern = buildShortFormPattern(query);
  const matches = vehicles.filter(({code}) =>
    pattern.test(normalizeVehicleCode(code)),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/** Returns whole-code matches, then short-form, prefix and substring matches. */
export function searchVehiclesByCode<Vehicle extends Coded>(
  vehicles: readonly Vehicle[],
  input: string,
): Vehicle[] {
  const wholeCodes = listCodeCandidates(input).map(normalizeVehicleCode);
  if (wholeCodes.length === 0) {
    return [];
  }
  const query = normalizeVehicleCode(input);
  const shortFormPattern = buildShortFormPattern(query);
  const wholeMatches: Vehicle[] = [];
  const shortFormMatches: Vehicle[] = [];
  const prefixMatches: Vehicle[] = [];
  const substringMatches: Vehicle[] = [];
  for (const vehicle of vehicles) {
    const code = normalizeVehicleCode(vehicle.code);
    if (wholeCodes.includes(code)) {
      wholeMatches.push(vehicle);
    } else if (shortFormPattern.test(code)) {
      shortFormMatches.push(vehicle);
    } else if (code.startsWith(query)) {
      prefixMatches.push(vehicle);
    } else if (code.includes(query)) {
      substringMatches.push(vehicle);
    }
  }
  return [
    wholeMatches,
    shortFormMatches,
    prefixMatches,
    substringMatches,
  ].flatMap(matches => matches.sort(compareByCode));
}

function listSpellings(candidate: string): string[] {
  const words = candidate
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toUpperCase()
    .split(NON_ALPHANUMERIC)
    .filter(word => word !== '');
  const letterAndDigitRuns = words.join('').match(/\d+|\D+/g) ?? [];
  const spellings = CODE_SEPARATORS.flatMap(separator => [
    letterAndDigitRuns.join(separator),
    words.join(separator),
  ]);
  return [
    candidate,
    candidate.toUpperCase(),
    ...spellings,
    ...spellings.map(spelling => spelling.toLowerCase()),
  ];
}

/** Returns the likely stored forms of the code in `input`, for an exact-match query. */
export function listCodeSpellings(input: string): string[] {
  const spellings = listCodeCandidates(input)
    .filter(candidate => candidate.length <= MAX_SPELLING_LENGTH)
    .flatMap(listSpellings);
  return [...new Set(spellings)].slice(0, MAX_SPELLING_COUNT);
}
