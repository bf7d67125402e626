import type {TFunction} from 'i18next';
import type {Command} from '../../domain/command';
import type {IconName} from '../../shared/components';
import {LOCK_ACTION_ICONS, TASK_CATEGORY_ICONS} from '../../shared/icons';

export function describeCommand(
  command: Command,
  t: TFunction,
): {title: string; icon: IconName} {
  switch (command.kind) {
    case 'stateChange':
      return {
        icon: 'swap-horizontal',
        title: t('outbox.command.stateChange', {
          state: t(`domain.state.${command.payload.toStateId}`),
        }),
      };
    case 'taskCreate':
    case 'taskUpdate': {
      const {category} = command.payload;
      const actionName =
        command.kind === 'taskCreate'
          ? command.kind
          : command.payload.action.type;
      return {
        icon: TASK_CATEGORY_ICONS[category],
        title: t(`outbox.command.${actionName}`, {
          category: t(`domain.taskCategory.${category}`),
        }),
      };
    }
    case 'damageReport':
      return {icon: 'camera-outline', title: t('outbox.command.damageReport')};
    case 'damageReview':
      return {
        icon: 'shield-checkmark-outline',
        title: t(`outbox.command.${command.payload.decision.type}`),
      };
    case 'lockEvent': {
      const {action, result} = command.payload;
      return {
        icon: LOCK_ACTION_ICONS[action],
        title: t(`outbox.command.${action}.${result}`),
      };
    }
  }
}
