import {MAX_REMINDER_COUNT} from '../../domain/notices';
import type {AppServices} from '../../services/dependencies.types';
import type {Notice} from '../../services/push/push.types';

export interface ScheduledReminder {
  content: Omit<Notice, 'id'>;
  deviceTimeMs: number;
}

const getIdPrefix = (depotId: string) => `reminder/${depotId}/`;

/** Keeps the system's scheduled notifications, which outlive the app, up to date. */
export function createReminderScheduler({
  clock,
  crashReporter,
  push,
}: Pick<AppServices, 'clock' | 'crashReporter' | 'push'>) {
  /** What this process has scheduled, including reminders that were since shown. */
  const signatureById = new Map<string, string>();
  let queue = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    queue = queue.then(operation).catch(crashReporter.recordError);
    return queue;
  }

  async function cancelReminders(ids: string[]) {
    for (const id of new Set(ids)) {
      await push.cancelLocal(id);
      signatureById.delete(id);
    }
  }

  async function scheduleReminder(id: string, reminder: ScheduledReminder) {
    const signature = JSON.stringify(reminder);
    if (
      signatureById.get(id) !== signature &&
      reminder.deviceTimeMs > clock.getTimeMs()
    ) {
      await push.scheduleLocal(
        {...reminder.content, id},
        reminder.deviceTimeMs,
      );
      signatureById.set(id, signature);
    }
  }

  return {
    /**
     * Replaces the depot's scheduled reminders, and removes shown ones whose
     * task is not in `openTaskIds`. Other depots keep the remaining capacity.
     */
    replaceReminders: (
      depotId: string,
      reminders: ScheduledReminder[],
      openTaskIds: string[],
    ) =>
      enqueueOperation(async () => {
        const idPrefix = getIdPrefix(depotId);
        const isInDepot = (id: string) => id.startsWith(idPrefix);
        const openIds = new Set(openTaskIds.map(taskId => idPrefix + taskId));
        const remindersById = new Map(
          reminders.map(item => [idPrefix + item.content.target.id, item]),
        );
        const scheduledIds = await push.listScheduledIds();

        const obsoleteIds = [
          ...scheduledIds.filter(id => !remindersById.has(id)),
          ...[...signatureById.keys()].filter(id => !openIds.has(id)),
        ].filter(isInDepot);
        const excessIds = scheduledIds
          .filter(id => !isInDepot(id))
          .slice(MAX_REMINDER_COUNT - reminders.length);
        await cancelReminders([...obsoleteIds, ...excessIds]);

        for (const [id, reminder] of remindersById) {
          await scheduleReminder(id, reminder);
        }
      }),

    cancelAllReminders: () =>
      enqueueOperation(async () =>
        cancelReminders([
          ...(await push.listScheduledIds()),
          ...signatureById.keys(),
        ]),
      ),
  };
}
