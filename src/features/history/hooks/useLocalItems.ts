import {useEffect, useState} from 'react';
import {useAppStore} from '../../../store/hooks';
import {selectOutboxItems} from '../../../store/outbox/outbox.selectors';
import {watchState} from '../../../store/watchState';
import {
  updateLocalItems,
  type LocalItems,
  type TimelineItem,
} from '../localItems';

/** Returns the user's commands on `vehicleId` that are unsent or were sent since the mount. */
export function useLocalItems(vehicleId: string): TimelineItem[] {
  const store = useAppStore();
  const [items, setItems] = useState<TimelineItem[]>([]);

  // A render can skip the acknowledgement, which distinguishes a sent command from a refused one.
  useEffect(() => {
    let localItems: LocalItems = new Map();
    return watchState(store, selectOutboxItems, () => {
      localItems = updateLocalItems(localItems, store.getState(), vehicleId);
      setItems([...localItems.values()]);
    });
  }, [store, vehicleId]);

  return items;
}
