import {
  createCrashReporter,
  reportUncaughtErrors,
  reportUnhandledRejections,
} from '../../../src/services/crashReporter/crashReporter.service';
import NativeCrashReporter from '../../../src/services/crashReporter/NativeCrashReporter';

jest.mock('../../../src/services/crashReporter/NativeCrashReporter', () => ({
  recordError: jest.fn(),
}));

const originalHandler = ErrorUtils.getGlobalHandler();
const previousHandler = jest.fn();

function raiseFatalError() {
  ErrorUtils.getGlobalHandler()(new TypeError('Unknown a@operator.test'), true);
}

beforeEach(() => {
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(previousHandler);
  reportUncaughtErrors(createCrashReporter());
});
afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

describe('reportUncaughtErrors', () => {
  it('records a redacted report', () => {
    raiseFatalError();

    expect(NativeCrashReporter.recordError).toHaveBeenCalledWith(
      'TypeError',
      'Unknown <redacted>',
      expect.arrayContaining([
        expect.objectContaining({functionName: 'raiseFatalError'}),
      ]),
    );
  });

  it('passes a redacted fatal error to the previous handler', () => {
    raiseFatalError();

    const [error, isFatal] = previousHandler.mock.lastCall;
    expect(isFatal).toBe(true);
    expect(error.message).toBe('Unknown <redacted>');
    expect(error.stack).not.toContain('operator.test');
  });
});

describe('reportUnhandledRejections', () => {
  it('records a redacted report', () => {
    const enablePromiseRejectionTracker = jest.fn();
    globalThis.HermesInternal = {enablePromiseRejectionTracker};
    reportUnhandledRejections(createCrashReporter());
    const [{onUnhandled}] = enablePromiseRejectionTracker.mock.lastCall;

    onUnhandled(0, new Error('Unknown a@operator.test'));

    expect(NativeCrashReporter.recordError).toHaveBeenCalledWith(
      'Error',
      'Unknown <redacted>',
      expect.any(Array),
    );
  });
});
