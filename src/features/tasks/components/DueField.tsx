import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DUE_PRESET_DELAYS_MS, type DueChoice} from '../../../domain/taskSchema';
import {HOUR_MS} from '../../../domain/time';
import {Chip, ChipRow, FieldError, Section} from '../../../shared/components';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useServerTime} from '../../../store/useServerTime';

interface DueFieldProps {
  value: DueChoice;
  errorMessage?: string;
  onChange(due: DueChoice): void;
}

export function DueField({value, errorMessage, onChange}: DueFieldProps) {
  const {t} = useTranslation();
  const {formatDuration, formatShortDateTime} = useFormat();
  const {DateTimePicker} = useDependencies().views;
  const nowMs = useServerTime();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const pickedTimeMs = value.type === 'time' ? value.timeMs : null;

  function handleTimeConfirm(timeMs: number) {
    setIsPickerVisible(false);
    onChange({type: 'time', timeMs});
  }

  return (
    <Section title={t('tasks.field.due')}>
      <ChipRow>
        <Chip
          label={t('tasks.form.noDueTime')}
          isSelected={value.type === 'none'}
          onPress={() => onChange({type: 'none'})}
        />
        {DUE_PRESET_DELAYS_MS.map(delayMs => (
          <Chip
            key={delayMs}
            label={t('tasks.form.dueIn', {duration: formatDuration(delayMs)})}
            isSelected={value.type === 'delay' && value.delayMs === delayMs}
            onPress={() => onChange({type: 'delay', delayMs})}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={
            pickedTimeMs === null
              ? t('tasks.form.pickTime')
              : formatShortDateTime(pickedTimeMs, nowMs)
          }
          isSelected={pickedTimeMs !== null}
          onPress={() => setIsPickerVisible(true)}
        />
      </ChipRow>
      <FieldError message={errorMessage} />
      {isPickerVisible && (
        <DateTimePicker
          title={t('tasks.field.due')}
          initialTimeMs={Math.max(nowMs, pickedTimeMs ?? nowMs + HOUR_MS)}
          minimumTimeMs={nowMs}
          onConfirm={handleTimeConfirm}
          onCancel={() => setIsPickerVisible(false)}
        />
      )}
    </Section>
  );
}
