import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Screen, ScreenHeader} from '../../../shared/components';
import {SPACING} from '../../../theme';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {ActionCallout} from '../components/ActionCallout';
import {OpenTaskList} from '../components/OpenTaskList';
import {TaskFilterBar} from '../components/TaskFilterBar';
import {TaskListFallback} from '../components/TaskListFallback';
import {useOpenTasks} from '../hooks/useOpenTasks';

export function OpenTasksScreen() {
  const {t} = useTranslation();
  const list = useOpenTasks();
  const {status, locationStatus, origin, taskIds} = list;
  const hasRows = status === 'ready';
  const isLocationUnavailable =
    locationStatus === 'denied' || locationStatus === 'servicesOff';
  const summary = t(
    origin ? 'tasks.list.subtitleByDistance' : 'tasks.list.subtitleByUrgency',
    {taskCount: taskIds.length, depot: list.depotName},
  );

  return (
    <Screen
      isScrollable={!hasRows}
      header={
        <ScreenHeader
          title={t('tasks.list.title')}
          subtitle={hasRows ? summary : list.depotName}
          actions={
            hasRows &&
            locationStatus !== 'denied' && (
              <Button
                label={t('tasks.list.radar')}
                icon={{mdi: 'radar'}}
                variant="secondary"
                size="compact"
                onPress={list.openRadar}
              />
            )
          }
        >
          {(hasRows || status === 'noMatch') && <TaskFilterBar />}
        </ScreenHeader>
      }
      banner={<OfflineBanner />}
    >
      {hasRows && isLocationUnavailable && (
        <ActionCallout
          icon="location-outline"
          tone="location"
          message={t(`tasks.location.${locationStatus}`)}
          actionLabel={t(`tasks.location.${locationStatus}Action`)}
          onAction={list.enableLocation}
          style={styles.locationBanner}
        />
      )}
      {hasRows ? (
        <OpenTaskList key={list.listKey} taskIds={taskIds} origin={origin} />
      ) : (
        <TaskListFallback
          status={status}
          openTaskCount={list.openTaskCount}
          onClearFilters={list.clearFilters}
          onOpenMap={list.openMap}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  locationBanner: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg,
    borderRadius: 0,
  },
});
