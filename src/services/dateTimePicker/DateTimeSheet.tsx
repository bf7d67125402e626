import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Sheet} from '../../shared/components';
import {useTheme} from '../../theme';
import type {DateTimePickerProps} from './dateTimePicker.types';

export function DateTimeSheet({
  title,
  initialTimeMs,
  minimumTimeMs,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const {t, i18n} = useTranslation();
  const {colorScheme} = useTheme();
  const [timeMs, setTimeMs] = useState(initialTimeMs);

  return (
    <Sheet
      isVisible
      isScrollable={false}
      title={title}
      onClose={onCancel}
      footer={
        <Button label={t('common.done')} onPress={() => onConfirm(timeMs)} />
      }
    >
      <NativeDateTimePicker
        mode="datetime"
        display="spinner"
        value={new Date(timeMs)}
        minimumDate={new Date(minimumTimeMs)}
        // The app shows 24-hour times, and `en` would select AM and PM.
        locale={i18n.language === 'en' ? 'en-GB' : i18n.language}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => setTimeMs(date.getTime())}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
