import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DateTimePickerProps} from './dateTimePicker.types';

/** Android has no combined picker: a date dialog precedes a time dialog. */
export function DateTimeDialogs({
  initialTimeMs,
  minimumTimeMs,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const {t} = useTranslation();
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);
  const mode = selectedDate ? 'time' : 'date';

  // Reopening a dialog resets its selection, so only `mode` may trigger this.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: selectedDate ?? new Date(initialTimeMs),
      minimumDate: new Date(minimumTimeMs),
      is24Hour: true,
      positiveButton: {label: t(selectedDate ? 'common.done' : 'device.next')},
      negativeButton: {label: t('common.cancel')},
      onValueChange: (_event, date) =>
        selectedDate ? onConfirm(date.getTime()) : setSelectedDate(date),
      onDismiss: () => onCancel(),
      onError: () => onCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
