/** The picker is shown while mounted and ends with exactly one callback. */
export interface DateTimePickerProps {
  title: string;
  initialTimeMs: number;
  minimumTimeMs: number;
  onConfirm(timeMs: number): void;
  onCancel(): void;
}
