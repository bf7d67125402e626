import fc from 'fast-check';
import {buildCrashReport} from '../../../src/services/crashReporter/crashReport';

describe('buildCrashReport', () => {
  it.each([
    "Cannot read property 'batteryPct' of undefined",
    "Property 'TextDecoder' doesn't exist",
    'Firebase: Error (auth/network-request-failed).',
    'photoCount must be between 1 and 10, received 12',
  ])('keeps the message "%s"', message => {
    expect(buildCrashReport(new Error(message)).message).toBe(message);
  });

  it.each([
    ['an email address', 'maya@operator.test'],
    ['a URL', 'https://storage.test/photo?signature=abc'],
    ['a position', '41.8781,-87.6298'],
    ['a document path', 'users/Xk3fP9qLm2'],
    ['double-quoted text', '"Maya broke the mirror"'],
    ['single-quoted text', "'Maya's mirror is broken'"],
    ['an object', '{displayName: Maya Chen}'],
  ])('redacts %s', (_description, value) => {
    const report = buildCrashReport(new Error(`Invalid value ${value}`));

    expect(report.message).toBe('Invalid value <redacted>');
  });

  it.each(['hex', 'base64'])('redacts any 256-bit key in %s', encoding => {
    fc.assert(
      fc.property(fc.uint8Array({minLength: 32, maxLength: 32}), key => {
        const error = new Error(`Bad ${Buffer.from(key).toString(encoding)}`);

        expect(buildCrashReport(error).message).toBe('Bad <redacted>');
      }),
      {seed: 1},
    );
  });

  it('parses Hermes stack frames without their directories', () => {
    const error = new TypeError('Failed');
    error.stack = [
      'TypeError: Failed',
      '    at sendCommand (address at index.android.bundle:1:2048)',
      '    at forEach (native)',
      '    at anonymous (address at /var/ABC-123/App.app/main.jsbundle:1:99)',
    ].join('\n');

    expect(buildCrashReport(error).frames).toEqual([
      {functionName: 'sendCommand', location: 'index.android.bundle:1:2048'},
      {functionName: 'anonymous', location: 'main.jsbundle:1:99'},
    ]);
  });

  it('reports only the type of a value that is not an Error', () => {
    expect(buildCrashReport('Maya Chen')).toEqual({
      name: 'NonError',
      message: 'A value of type string was thrown',
      frames: [],
    });
  });
});
