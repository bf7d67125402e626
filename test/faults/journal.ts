import type {Command} from '../../src/domain/command';
import type {CommandAlertCause} from '../../src/store/alerts/alerts.slice';

export type Journal = ReturnType<typeof createJournal>;

/** What the users did and were told, recorded outside the phones. */
export function createJournal() {
  return {
    commandsById: new Map<string, Command>(),
    shownCauseByCommandId: new Map<string, CommandAlertCause>(),
    faultCounts: {} as Record<string, number>,
  };
}

export function incrementCount(counts: Record<string, number>, name: string) {
  counts[name] = (counts[name] ?? 0) + 1;
}

export function formatCounts(counts: Record<string, number>): string {
  return Object.entries(counts)
    .map(([name, count]) => `${count} ${name}`)
    .join(', ');
}
