import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {createI18n} from '../../../src/i18n/createI18n';
import {DateTimePicker} from '../../../src/services/dateTimePicker/dateTimePicker.service';
import {DependenciesContext} from '../../../src/shared/hooks/useDependencies';
import {ToastProvider} from '../../../src/shared/toast/ToastProvider';
import {setPlatform} from '../setPlatform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const MINIMUM_DATE = new Date('2026-03-02T09:00Z');
const INITIAL_DATE = new Date('2026-03-02T10:00Z');
const SELECTED_DATE = new Date('2026-03-04T16:30Z');

function renderPicker(os) {
  setPlatform(os);
  const callbacks = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(
    <DependenciesContext value={createFakeDevice().services}>
      <SafeAreaInsetsContext value={{top: 0, bottom: 0}}>
        <I18nextProvider i18n={createI18n('en')}>
          <ToastProvider>
            <DateTimePicker
              title="Due time"
              initialTimeMs={INITIAL_DATE.getTime()}
              minimumTimeMs={MINIMUM_DATE.getTime()}
              {...callbacks}
            />
          </ToastProvider>
        </I18nextProvider>
      </SafeAreaInsetsContext>
    </DependenciesContext>,
    {wrapper: NavigationContainer},
  );
  return callbacks;
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function confirmDialog(date) {
  act(() => getOpenDialog().onValueChange({}, date));
}

describe('DateTimePicker on Android', () => {
  it('opens the time dialog on the selected date', () => {
    renderPicker('android');

    confirmDialog(SELECTED_DATE);

    expect(getOpenDialog()).toMatchObject({mode: 'time', value: SELECTED_DATE});
  });

  it.each([
    ['the selected time', SELECTED_DATE, SELECTED_DATE],
    [
      'the minimum for an earlier time',
      new Date('2026-03-02T07:00Z'),
      MINIMUM_DATE,
    ],
  ])('confirms %s', (_description, date, expectedDate) => {
    const {onConfirm} = renderPicker('android');

    confirmDialog(INITIAL_DATE);
    confirmDialog(date);

    expect(onConfirm.mock.calls).toEqual([[expectedDate.getTime()]]);
  });

  it.each(['onDismiss', 'onError'])('cancels on %s', callbackName => {
    const {onCancel} = renderPicker('android');

    getOpenDialog()[callbackName]();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('dismisses the open dialog on unmount', () => {
    renderPicker('android');
    confirmDialog(SELECTED_DATE);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenLastCalledWith('time');
  });
});

describe('DateTimePicker on iOS', () => {
  // Stops the sheet's animation from updating outside act().
  beforeAll(() => jest.useFakeTimers());
  afterAll(() => jest.useRealTimers());

  it('confirms the selected time with Done', () => {
    const {onConfirm} = renderPicker('ios');
    const picker = screen.UNSAFE_getByType('NativeDateTimePicker');

    fireEvent(picker, 'valueChange', {}, SELECTED_DATE);
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE.getTime()]]);
  });

  it('uses a 24-hour locale for English', () => {
    renderPicker('ios');

    const picker = screen.UNSAFE_getByType('NativeDateTimePicker');

    expect(picker.props.locale).toBe('en-GB');
  });

  it('cancels with Close', () => {
    const {onCancel} = renderPicker('ios');

    fireEvent.press(screen.getByRole('button', {name: 'Close'}));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
