import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import type {Command} from '../../../domain/command';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {useToast} from '../../../shared/toast/useToast';
import {
  alertsPresented,
  selectAlerts,
} from '../../../store/alerts/alerts.slice';
import {selectIsForeground} from '../../../store/connection/connection.slice';
import {useAppSelector, useAppStore} from '../../../store/hooks';
import {
  selectIsSendingWrites,
  selectOutboxItem,
} from '../../../store/outbox/outbox.selectors';
import {
  groupCommandAlerts,
  type CommandAlertGroup,
} from '../groupCommandAlerts';

const MAX_NAMED_VEHICLE_COUNT = 4;
/** How long an alert waits for the rest of a batch that is still being sent. */
const BATCH_DELAY_MS = 3000;

/** Shows the store's alerts as toasts, holding them while the app is in the background. */
export function useAlertToasts() {
  const {t} = useTranslation();
  const {clock} = useDependencies();
  const {showToast} = useToast();
  const navigation = useRootNavigation();
  const store = useAppStore();
  const alerts = useAppSelector(selectAlerts);
  const isForeground = useAppSelector(selectIsForeground);
  const isSending = useAppSelector(selectIsSendingWrites);

  function getReviewHandler({
    cause,
    commands,
    vehicleCodes,
  }: CommandAlertGroup) {
    const isInOutbox = ({id}: Command) =>
      selectOutboxItem(store.getState(), id);
    if (
      vehicleCodes.length > MAX_NAMED_VEHICLE_COUNT &&
      !commands.every(isInOutbox)
    ) {
      const causeMessage = t(`outbox.cause.${cause}`);
      return () =>
        navigation.navigate('UnappliedChanges', {causeMessage, commands});
    }
    const isOutboxOpen = navigation.getState().routes.at(-1)?.name === 'Outbox';
    if (commands.some(isInOutbox) && !isOutboxOpen) {
      return () => navigation.navigate('Outbox');
    }
  }

  function showGroupToast(group: CommandAlertGroup) {
    const namedVehicles = group.vehicleCodes
      .slice(0, MAX_NAMED_VEHICLE_COUNT)
      .join(', ');
    const remainingCount = group.vehicleCodes.length - MAX_NAMED_VEHICLE_COUNT;
    const onPress = getReviewHandler(group);
    showToast({
      kind: 'error',
      message: t(
        group.cause === 'failed'
          ? 'outbox.alert.notSent'
          : 'outbox.alert.notApplied',
        {
          vehicles:
            remainingCount > 0
              ? t('outbox.alert.moreVehicles', {
                  vehicles: namedVehicles,
                  remainingCount,
                })
              : namedVehicles,
          cause: t(`outbox.cause.${group.cause}`),
        },
      ),
      action: onPress && {label: t('outbox.alert.review'), onPress},
    });
  }

  const presentAlerts = useEffectEvent(() => {
    store.dispatch(alertsPresented(alerts.length));
    for (const {kind} of alerts) {
      if (kind !== 'commandNotApplied') {
        showToast({
          kind: kind === 'roleChanged' ? 'info' : 'error',
          message: t(`outbox.alert.${kind}`),
        });
      }
    }
    groupCommandAlerts(alerts).forEach(showGroupToast);
  });

  useEffect(() => {
    if (alerts.length > 0 && isForeground) {
      return clock.startTimer(isSending ? BATCH_DELAY_MS : 0, () =>
        presentAlerts(),
      );
    }
  }, [alerts, clock, isForeground, isSending]);
}
