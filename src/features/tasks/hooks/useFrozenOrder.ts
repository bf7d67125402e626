import {useEffect, useMemo, useState} from 'react';
import {applyFrozenOrder} from '../../../domain/taskOrder';
import {SECOND_MS} from '../../../domain/time';
import {useDependencies} from '../../../shared/hooks/useDependencies';

/** Covers momentum scrolling and the tap that usually follows it. */
export const ORDER_RELEASE_DELAY_MS = 3 * SECOND_MS;

/**
 * Keeps the order of `taskIds` from a touch until `ORDER_RELEASE_DELAY_MS`
 * after it. Removed IDs still disappear at once.
 */
export function useFrozenOrder(taskIds: string[]) {
  const {clock} = useDependencies();
  const [frozenIds, setFrozenIds] = useState<string[] | null>(null);
  const [isTouching, setIsTouching] = useState(false);
  // Separate from `isTouching`, because a native scroll cancels the touch.
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    if (frozenIds && !isTouching && !isDragging) {
      return clock.startTimer(ORDER_RELEASE_DELAY_MS, () => setFrozenIds(null));
    }
  }, [clock, frozenIds, isDragging, isTouching]);

  const orderedIds = useMemo(
    () =>
      frozenIds && frozenIds !== taskIds
        ? applyFrozenOrder(taskIds, frozenIds)
        : taskIds,
    [frozenIds, taskIds],
  );

  return {
    orderedIds,
    touchHandlers: {
      onTouchStart() {
        setFrozenIds(orderedIds);
        setIsTouching(true);
      },
      onTouchEnd: () => setIsTouching(false),
      onTouchCancel: () => setIsTouching(false),
    },
    scrollHandlers: {
      onScrollBeginDrag: () => setIsDragging(true),
      onScrollEndDrag: () => setIsDragging(false),
    },
  };
}
