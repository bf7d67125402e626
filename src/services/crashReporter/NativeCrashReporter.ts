import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type StackFrame = {
  functionName: string;
  /** `file:line:column`. In a release bundle, `column` is a bytecode offset. */
  location: string;
};

export interface Spec extends TurboModule {
  recordError(name: string, message: string, frames: StackFrame[]): void;
}

export default TurboModuleRegistry.get<Spec>('NativeCrashReporter');
