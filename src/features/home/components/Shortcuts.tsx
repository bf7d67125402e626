import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {useAppSelector} from '../../../store/hooks';
import {
  selectAreTasksLoaded,
  selectMyOpenTasks,
  selectOpenTasks,
} from '../../../store/tasks/tasks.selectors';
import {SPACING} from '../../../theme';
import {useRadarSummary} from '../../radar/hooks/useRadarSummary';
import {ShortcutCard} from './ShortcutCard';

interface ShortcutsProps {
  vehicleCount: number | null;
}

export function Shortcuts({vehicleCount}: ShortcutsProps) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const areTasksLoaded = useAppSelector(selectAreTasksLoaded);
  const openCount = useAppSelector(state => selectOpenTasks(state).length);
  const mineCount = useAppSelector(state => selectMyOpenTasks(state).length);
  const radarSummary = useRadarSummary();

  const taskSummary =
    mineCount > 0
      ? t('home.shortcuts.mineCount', {count: mineCount})
      : t('home.shortcuts.openCount', {count: openCount});

  return (
    <View style={styles.row}>
      <ShortcutCard
        icon="map-outline"
        title={t('home.shortcuts.map')}
        summary={
          vehicleCount === null
            ? null
            : t('vehicles.count', {count: vehicleCount})
        }
        onPress={() => navigation.popTo('Main', {screen: 'Map'})}
      />
      <ShortcutCard
        icon="checkbox-outline"
        title={t('home.shortcuts.tasks')}
        summary={areTasksLoaded ? taskSummary : null}
        onPress={() => navigation.popTo('Main', {screen: 'Tasks'})}
      />
      <ShortcutCard
        icon={{mdi: 'radar'}}
        title={t('radar.title')}
        summary={radarSummary}
        onPress={() => navigation.navigate('Radar')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
});
