import {AppState} from 'react-native';
import {createAppLifecycle} from '../../../src/services/lifecycle/lifecycle.service';

describe('watchForeground', () => {
  it.each([
    [['inactive', 'active'], []],
    [['inactive', 'background'], [false]],
    [
      ['background', 'inactive', 'active'],
      [false, true],
    ],
  ])('reports the states %j as %j', (states, expectedTransitions) => {
    const listener = jest.fn();
    createAppLifecycle().watchForeground(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    states.forEach(state => emitState(state));

    expect(listener.mock.calls.flat()).toEqual(expectedTransitions);
  });
});
