import {StyleSheet} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import {CardList} from '../../../shared/components';
import {useServerTime} from '../../../store/useServerTime';
import {SPACING} from '../../../theme';
import {useVehicleHistory} from '../hooks/useVehicleHistory';
import type {TimelineRow} from '../timelineRows';
import {DayHeading} from './DayHeading';
import {EmptyTimeline} from './EmptyTimeline';
import {TimelineEntry} from './TimelineEntry';
import {TimelineFooter} from './TimelineFooter';

const getRowKey = (row: TimelineRow) => row.key;
const getRowType = (row: TimelineRow) => row.type;

interface TimelineProps {
  vehicle: Vehicle;
}

export function Timeline({vehicle}: TimelineProps) {
  const nowMs = useServerTime();
  const history = useVehicleHistory(vehicle);

  function renderRow({item: row}: {item: TimelineRow}) {
    return row.type === 'day' ? (
      <DayHeading dayStartMs={row.dayStartMs} nowMs={nowMs} />
    ) : (
      <TimelineEntry
        entry={row.entry}
        isWaitingToSync={row.isWaitingToSync}
        isLastOfDay={row.isLastOfDay}
      />
    );
  }

  if (history.rows.length === 0) {
    return <EmptyTimeline history={history} vehicleType={vehicle.type} />;
  }
  return (
    <CardList
      data={history.rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      ItemSeparatorComponent={null}
      onEndReached={history.loadNextPage}
      ListFooterComponent={<TimelineFooter history={history} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: {paddingTop: SPACING.sm},
});
