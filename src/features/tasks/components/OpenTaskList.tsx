import {memo, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LatLng} from '../../../domain/geo';
import {CardList} from '../../../shared/components';
import {useServerTime} from '../../../store/useServerTime';
import {useFrozenOrder} from '../hooks/useFrozenOrder';
import {useOpenTaskDetail} from '../hooks/useOpenTaskDetail';
import {TaskRow} from './TaskRow';

const getRowKey = (taskId: string) => taskId;

interface OpenTaskListProps {
  taskIds: string[];
  origin: LatLng | null;
}

/** Memoized, because the screen renders for every location fix. */
export const OpenTaskList = memo(function TaskList({
  taskIds,
  origin,
}: OpenTaskListProps) {
  const nowMs = useServerTime();
  const openTaskDetail = useOpenTaskDetail();
  const {orderedIds, touchHandlers, scrollHandlers} = useFrozenOrder(taskIds);

  const renderRow = useCallback(
    ({item: taskId}: {item: string}) => (
      <TaskRow
        taskId={taskId}
        nowMs={nowMs}
        origin={origin}
        onPress={openTaskDetail}
      />
    ),
    [nowMs, openTaskDetail, origin],
  );

  return (
    <View style={styles.container} {...touchHandlers}>
      <CardList
        data={orderedIds}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        {...scrollHandlers}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: {flex: 1},
});
