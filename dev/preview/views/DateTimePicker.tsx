import moment from 'moment';
import {useState, type FormEvent} from 'react';
import {Modal} from 'react-native';
import type {DateTimePickerProps} from '../../../src/services/dateTimePicker/dateTimePicker.types';
import {useTheme} from '../../../src/theme';

function toInputValue(timeMs: number): string {
  return moment(timeMs).format(moment.HTML5_FMT.DATETIME_LOCAL);
}

export function DateTimePicker({
  title,
  initialTimeMs,
  minimumTimeMs,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const {colorScheme} = useTheme();
  const [inputValue, setInputValue] = useState(toInputValue(initialTimeMs));

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    onConfirm(moment(inputValue).valueOf());
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div className="system-backdrop" style={{colorScheme}}>
        <form className="system-dialog" onSubmit={handleSubmit}>
          <h2>{title}</h2>
          <input
            type="datetime-local"
            aria-label={title}
            required
            min={toInputValue(minimumTimeMs)}
            value={inputValue}
            onChange={event => setInputValue(event.target.value)}
          />
          <footer>
            <button type="button" onClick={onCancel}>
              Cancel
            </button>
            <button type="submit">OK</button>
          </footer>
        </form>
      </div>
    </Modal>
  );
}
