import {fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {createFakeCompass} from '../../dev/fakes/fakeCompass';
import type {TestUser} from './testDepot';
import {
  startPhone,
  startSignedInPhone,
  type AppLauncher,
  type PhoneOptions,
} from './testPhone';
import {createTestViews} from './testViews';

const launchApp: AppLauncher = (services, device) => {
  const dependencies = {
    ...services,
    compass: createFakeCompass(device.headingDegrees),
    views: createTestViews(device),
  };
  const onStoreCreated = jest.fn();
  const {unmount} = render(
    <App dependencies={dependencies} onStoreCreated={onStoreCreated} />,
  );
  return {store: onStoreCreated.mock.lastCall[0], stop: unmount};
};

/** Renders the whole app. `screen` and the helpers below address the phone rendered last. */
export function renderApp(options?: PhoneOptions) {
  return startPhone({...options, launchApp});
}

export function renderSignedInApp(user: TestUser, options?: PhoneOptions) {
  return startSignedInPhone(user, {...options, launchApp});
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export const pressButton = (name: string | RegExp) =>
  pressControl('button', name);
export const pressTab = (name: string | RegExp) => pressControl('tab', name);

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
