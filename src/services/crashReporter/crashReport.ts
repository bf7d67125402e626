import type {StackFrame} from './NativeCrashReporter';

export interface CrashReport {
  name: string;
  message: string;
  frames: StackFrame[];
}

const REDACTED = '<redacted>';
const MAX_WORD_COUNT = 50;

/** Starts a string or an object, except in Hermes's "property 'name'". */
const LITERAL_START_PATTERN = /["{]|(?<!\w|property )'/i;

/** A word, an identifier, an error code or a small integer, with punctuation. */
const ALLOWED_WORD_PATTERN =
  /^[('[]?(?:[a-z]{1,24}(?:['_./-][a-z]{1,24})*|\d{1,4})[()'\].,:;]*$/i;

/** Matches `at name (address at /path/file:1:23)` and omits the directory. */
const STACK_FRAME_PATTERN = /^\s*at (.+?) \(.*?([^\s/]+:\d+:\d+)\)$/gm;

function redactMessage(message: string): string {
  const [prefix = ''] = message.split(LITERAL_START_PATTERN, 1);
  const words = prefix
    .split(/\s+/, MAX_WORD_COUNT)
    .filter(word => word !== '')
    .map(word => (ALLOWED_WORD_PATTERN.test(word) ? word : REDACTED));
  return (prefix === message ? words : [...words, REDACTED]).join(' ');
}

function parseStackFrames({stack = '', message}: Error): StackFrame[] {
  return Array.from(
    stack.replace(message, '').matchAll(STACK_FRAME_PATTERN),
    ([, functionName = '', location = '']) => ({functionName, location}),
  );
}

/** Describes `error` without quoted text, addresses, coordinates, IDs or keys. */
export function buildCrashReport(error: unknown): CrashReport {
  if (!(error instanceof Error)) {
    return {
      name: 'NonError',
      message: `A value of type ${typeof error} was thrown`,
      frames: [],
    };
  }
  return {
    name: error.name,
    message: redactMessage(error.message),
    frames: parseStackFrames(error),
  };
}
