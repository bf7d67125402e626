import {useMemo, useState} from 'react';
import {
  hasUserContent,
  requiresUserAction,
  type OutboxItem,
} from '../../../domain/outbox';
import {selectIsOffline} from '../../../store/connection/connection.slice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectUnsentItems} from '../../../store/outbox/outbox.selectors';
import {
  discardOutboxItem,
  reapplyOutboxItem,
  retryOutboxItem,
  retryOutboxItems,
} from '../../../store/outbox/outbox.thunks';

type SectionName = 'actionRequired' | 'offline' | 'sending';
export type OutboxRow = SectionName | OutboxItem;

function buildSection(name: SectionName, items: OutboxItem[]): OutboxRow[] {
  return items.length > 0 ? [name, ...items] : [];
}

export function useOutbox() {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectUnsentItems);
  const isOffline = useAppSelector(selectIsOffline);
  const [commandIdToDiscard, setCommandIdToDiscard] = useState<string | null>(
    null,
  );

  const rows = useMemo(
    () => [
      ...buildSection('actionRequired', items.filter(requiresUserAction)),
      ...buildSection(
        isOffline ? 'offline' : 'sending',
        items.filter(item => !requiresUserAction(item)),
      ),
    ],
    [isOffline, items],
  );

  /** Asks first when the item could still be sent, or holds text or photos. */
  function requestDiscard({command, delivery}: OutboxItem) {
    if (delivery.status === 'failed' || hasUserContent(command)) {
      setCommandIdToDiscard(command.id);
    } else {
      dispatch(discardOutboxItem(command.id));
    }
  }

  function confirmDiscard() {
    setCommandIdToDiscard(null);
    return (
      commandIdToDiscard && dispatch(discardOutboxItem(commandIdToDiscard))
    );
  }

  return {
    rows,
    itemCount: items.length,
    failedCount: items.filter(({delivery}) => delivery.status === 'failed')
      .length,
    isOffline,
    isConfirmingDiscard: commandIdToDiscard !== null,
    requestDiscard,
    confirmDiscard,
    cancelDiscard: () => setCommandIdToDiscard(null),
    retryItem: ({command}: OutboxItem) => dispatch(retryOutboxItem(command.id)),
    retryAllItems: () => dispatch(retryOutboxItems()),
    reapplyItem: ({command}: OutboxItem) =>
      dispatch(reapplyOutboxItem(command.id)),
  };
}
