import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {View} from 'react-native';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {createI18n} from '../../src/i18n/createI18n';
import {Button} from '../../src/shared/components';
import {DependenciesContext} from '../../src/shared/hooks/useDependencies';
import {DOUBLE_TAP_INTERVAL_MS} from '../../src/shared/hooks/useDoubleTapGuard';
import {ToastHost} from '../../src/shared/toast/ToastHost';
import {ToastProvider} from '../../src/shared/toast/ToastProvider';
import {useToast} from '../../src/shared/toast/useToast';

const {services} = createFakeDevice();
const i18n = createI18n('en');
const onUndo = jest.fn();

function SaveButton() {
  const {showToast} = useToast();
  const toast = {message: 'Saved', action: {label: 'Undo', onPress: onUndo}};
  return <Button label="Save" onPress={() => showToast(toast)} />;
}

function Providers({children}: {children: ReactNode}) {
  return (
    <DependenciesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ToastProvider>
          <SaveButton />
          {children}
        </ToastProvider>
      </I18nextProvider>
    </DependenciesContext>
  );
}

function Hosts({layers}) {
  return layers.map(layer => (
    <View key={layer} aria-label={layer}>
      <ToastHost layer={layer} />
    </View>
  ));
}

function renderToast(layers = []) {
  render(<Hosts layers={layers} />, {wrapper: Providers});
  fireEvent.press(screen.getByText('Save'));
}

const getToastIn = layer =>
  within(screen.getByLabelText(layer)).getByText('Saved');

beforeEach(() => {
  jest.useFakeTimers();
  onUndo.mockClear();
});
afterEach(() => jest.useRealTimers());

describe('a toast', () => {
  it('ignores the second tap of the double tap that showed it', () => {
    renderToast();

    act(() => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS - 1));
    fireEvent.press(screen.getByText('Undo'));

    expect(onUndo).not.toHaveBeenCalled();
  });

  it('runs its action after the double-tap interval', () => {
    renderToast();

    act(() => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));
    fireEvent.press(screen.getByText('Undo'));

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  it('stays in a modal when a screen opens beneath it', () => {
    renderToast(['modal']);

    screen.rerender(<Hosts layers={['modal', 'screen']} />);

    expect(getToastIn('modal')).toBeOnTheScreen();
  });

  it('moves to the screen when its modal closes', () => {
    renderToast(['screen', 'modal']);

    screen.rerender(<Hosts layers={['screen']} />);

    expect(getToastIn('screen')).toBeOnTheScreen();
  });
});
