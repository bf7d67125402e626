import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Task} from '../../../domain/task';
import {
  Button,
  Card,
  CardList,
  EmptyState,
  ListRow,
  LoadError,
  Screen,
  Section,
  SkeletonList,
} from '../../../shared/components';
import {useServerTime} from '../../../store/useServerTime';
import {SPACING} from '../../../theme';
import {useVehicleTasks} from '../hooks/useVehicleTasks';
import {TaskCard} from './TaskCard';

type Row = Task | 'openTitle' | 'noOpenTasks' | 'closedTitle';

const getRowKey = (row: Row) => (typeof row === 'string' ? row : row.id);
const getRowType = (row: Row) => (typeof row === 'string' ? row : 'task');

interface VehicleTasksTabProps {
  vehicleId: string;
}

export function VehicleTasksTab({vehicleId}: VehicleTasksTabProps) {
  const {t} = useTranslation();
  const nowMs = useServerTime();
  const {openTasks, closedTasks, pageStatus, ...tab} =
    useVehicleTasks(vehicleId);
  const hasClosedSection = closedTasks.length > 0 || pageStatus !== 'ok';
  const openRows: Row[] = openTasks.length > 0 ? openTasks : ['noOpenTasks'];
  const closedRows: Row[] = hasClosedSection
    ? ['closedTitle', ...closedTasks]
    : [];

  function renderRow({item: row}: {item: Row}) {
    if (typeof row !== 'string') {
      return <TaskCard task={row} nowMs={nowMs} onPress={tab.openTaskDetail} />;
    }
    return row === 'noOpenTasks' ? (
      <Card>
        <ListRow
          icon="checkmark-done"
          tone="functional"
          title={t('tasks.list.emptyTitle')}
        />
      </Card>
    ) : (
      <View style={row === 'closedTitle' && styles.spaced}>
        <Section variant="group" title={t(`tasks.vehicle.${row}`)} />
      </View>
    );
  }

  const listFooter = (
    <View style={styles.spaced}>
      {pageStatus === 'loading' && <SkeletonList rowCount={1} />}
      {(pageStatus === 'offline' || pageStatus === 'failed') && (
        <LoadError
          title={t('tasks.vehicle.earlierTasks')}
          status={pageStatus}
          onRetry={tab.retryPage}
        />
      )}
      {tab.hasNextPage && (
        <Button
          label={t('tasks.vehicle.showMore')}
          variant="secondary"
          size="compact"
          onPress={tab.loadNextPage}
        />
      )}
    </View>
  );
  const isEmpty = openTasks.length === 0 && !hasClosedSection;

  return (
    <Screen
      isScrollable={isEmpty}
      footer={
        <Button
          label={t('tasks.form.title')}
          icon="add"
          onPress={tab.openNewTask}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          illustration={{vehicleType: tab.vehicleType ?? 'scooter'}}
          title={t('tasks.vehicle.emptyTitle')}
          message={t('tasks.vehicle.emptyMessage')}
        />
      ) : (
        <CardList<Row>
          data={['openTitle', ...openRows, ...closedRows]}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          renderItem={renderRow}
          ListFooterComponent={listFooter}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: {paddingTop: SPACING.sm},
});
