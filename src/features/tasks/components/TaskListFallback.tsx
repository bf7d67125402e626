import {useTranslation} from 'react-i18next';
import {Button, EmptyState, SkeletonList} from '../../../shared/components';
import type {TaskListStatus} from '../hooks/useOpenTasks';

interface TaskListFallbackProps {
  status: Exclude<TaskListStatus, 'ready'>;
  openTaskCount: number;
  onClearFilters(): void;
  onOpenMap(): void;
}

export function TaskListFallback({
  status,
  openTaskCount,
  onClearFilters,
  onOpenMap,
}: TaskListFallbackProps) {
  const {t} = useTranslation();
  switch (status) {
    case 'loading':
      return <SkeletonList rowCount={6} />;
    case 'neverLoaded':
      return (
        <EmptyState
          illustration={{icon: 'cloud-offline-outline'}}
          tone="other"
          title={t('tasks.list.notLoadedTitle')}
          message={t('common.loadsWhenOnline')}
        />
      );
    case 'noMatch':
      return (
        <EmptyState
          illustration={{icon: 'funnel-outline'}}
          title={t('tasks.list.noMatchTitle')}
          message={t('tasks.list.noMatchMessage', {count: openTaskCount})}
        >
          <Button
            label={t('tasks.list.clearFilters')}
            onPress={onClearFilters}
          />
        </EmptyState>
      );
    case 'empty':
    case 'emptyOffline':
      return (
        <EmptyState
          illustration={{vehicleType: 'ebike'}}
          title={t('tasks.list.emptyTitle')}
          message={t(`tasks.list.${status}Message`)}
        >
          <Button
            label={t('tasks.list.openMap')}
            icon="map-outline"
            variant="secondary"
            onPress={onOpenMap}
          />
        </EmptyState>
      );
  }
}
