import {configureStore} from '@reduxjs/toolkit';
import {watchState} from '../../src/store/watchState';

let store, events;

const selectValue = state => state;
const setValue = value => store.dispatch({type: 'set', value});

function recordEffect(value) {
  events.push(`start ${value}`);
  return () => events.push(`stop ${value}`);
}

beforeEach(() => {
  store = configureStore({
    reducer: (state = 1, action) =>
      action.type === 'set' ? action.value : state,
  });
  events = [];
});

describe('watchState', () => {
  it('restarts the effect only when the value changes', () => {
    watchState(store, selectValue, recordEffect);

    [1, 2].forEach(setValue);

    expect(events).toEqual(['start 1', 'stop 1', 'start 2']);
  });

  it('runs no effect for null', () => {
    watchState(store, selectValue, recordEffect);

    setValue(null);

    expect(events).toEqual(['start 1', 'stop 1']);
  });

  it('cleans up an effect that changes its own value', () => {
    watchState(store, selectValue, value => {
      setValue(2);
      return recordEffect(value);
    });

    expect(events).toEqual(['start 1', 'stop 1', 'start 2']);
  });

  it('does not restart a nested effect that the same action stops', () => {
    watchState(
      store,
      state => state === 1,
      () => watchState(store, selectValue, recordEffect),
    );

    setValue(2);

    expect(events).toEqual(['start 1', 'stop 1']);
  });
});
