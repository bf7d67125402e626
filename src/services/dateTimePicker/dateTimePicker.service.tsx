import {Platform} from 'react-native';
import {DateTimeDialogs} from './DateTimeDialogs';
import type {DateTimePickerProps} from './dateTimePicker.types';
import {DateTimeSheet} from './DateTimeSheet';

export function DateTimePicker(props: DateTimePickerProps) {
  const Picker = Platform.OS === 'android' ? DateTimeDialogs : DateTimeSheet;

  // Android's time dialog has no minimum, and iOS clamps without an event.
  function handleConfirm(timeMs: number) {
    props.onConfirm(Math.max(timeMs, props.minimumTimeMs));
  }

  return <Picker {...props} onConfirm={handleConfirm} />;
}
