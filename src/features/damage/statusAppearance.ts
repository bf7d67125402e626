import type {IconName} from '../../shared/components';
import type {Tone} from '../../theme';

export const STATUS_APPEARANCE = {
  waitingToSync: {icon: 'cloud-upload-outline', tone: 'other'},
  pending: {icon: 'time-outline', tone: 'service'},
  approved: {icon: 'checkmark-circle-outline', tone: 'location'},
  rejected: {icon: 'close-circle-outline', tone: 'other'},
  repaired: {icon: {mdi: 'wrench-check'}, tone: 'functional'},
} satisfies Record<string, {icon: IconName; tone: Tone}>;
