import type {Unsubscribe} from '../services/service.types';
import type {AppStore, RootState} from './store.types';

/**
 * The store's equivalent of `useEffect`: calls `startEffect` now and whenever
 * the selected value changes, unless it is null or false, after running the
 * clean-up function that the previous call returned.
 */
export function watchState<Value>(
  store: AppStore,
  selector: (state: RootState) => Value | null | false,
  startEffect: (value: Value) => Unsubscribe | void,
): Unsubscribe {
  let currentValue: Value | null | false = null;
  let cleanUp: Unsubscribe | void;
  let isUpdating = false;
  // Redux still notifies a subscriber that was removed during the current dispatch.
  let isStopped = false;

  function updateEffect() {
    // An effect may dispatch; the loop below handles the nested notification.
    if (isUpdating) {
      return;
    }
    isUpdating = true;
    try {
      while (!isStopped && currentValue !== selector(store.getState())) {
        cleanUp?.();
        currentValue = selector(store.getState());
        cleanUp =
          currentValue === null || currentValue === false
            ? undefined
            : startEffect(currentValue);
      }
    } finally {
      isUpdating = false;
    }
  }

  const unsubscribe = store.subscribe(updateEffect);
  updateEffect();
  return () => {
    isStopped = true;
    unsubscribe();
    cleanUp?.();
  };
}

export function combineUnsubscribes(
  ...unsubscribes: Unsubscribe[]
): Unsubscribe {
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
