import {getDocumentId, requiresUserAction} from '../../../domain/outbox';
import {useAppSelector} from '../../../store/hooks';
import {selectUnsentItems} from '../../../store/outbox/outbox.selectors';
import {BlockedItemCard} from '../../outbox/components/BlockedItemCard';
import {DiscardDialog} from '../../outbox/components/DiscardDialog';
import {useOutbox} from '../../outbox/hooks/useOutbox';

interface BlockedTaskChangesProps {
  taskId: string;
  nowMs: number;
}

/** The user's changes to the task that conflicted, failed or were refused. */
export function BlockedTaskChanges({taskId, nowMs}: BlockedTaskChangesProps) {
  const outbox = useOutbox();
  const items = useAppSelector(selectUnsentItems).filter(
    item => requiresUserAction(item) && getDocumentId(item.command) === taskId,
  );

  return (
    <>
      {items.map(item => (
        <BlockedItemCard
          key={item.command.id}
          item={item}
          nowMs={nowMs}
          onDiscard={outbox.requestDiscard}
          onReapply={outbox.reapplyItem}
          onRetry={outbox.retryItem}
        />
      ))}
      <DiscardDialog
        isVisible={outbox.isConfirmingDiscard}
        onConfirm={outbox.confirmDiscard}
        onCancel={outbox.cancelDiscard}
      />
    </>
  );
}
