import {buildCrashReport} from './crashReport';
import type {CrashReporter} from './crashReporter.types';
import NativeCrashReporter from './NativeCrashReporter';

/** React Native's typings omit the members of this global. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, error: unknown): void;
  }): void;
};

export function createCrashReporter(): CrashReporter {
  return {
    recordError(error) {
      const {name, message, frames} = buildCrashReport(error);
      NativeCrashReporter?.recordError(name, message, frames);
    },
  };
}

function redactError(error: unknown): Error {
  const {name, message, frames} = buildCrashReport(error);
  const stack = [
    `${name}: ${message}`,
    ...frames.map(frame => `    at ${frame.functionName} (${frame.location})`),
  ].join('\n');
  return Object.assign(new Error(message), {name, stack});
}

export function reportUncaughtErrors(crashReporter: CrashReporter): void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    crashReporter.recordError(error);
    // React Native copies the message of a fatal error into a native exception,
    // which Crashlytics also reports.
    previousHandler(redactError(error), isFatal);
  });
}

/** React Native enables the rejection tracker in debug builds only. */
export function reportUnhandledRejections(crashReporter: CrashReporter): void {
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => crashReporter.recordError(error),
  });
}
