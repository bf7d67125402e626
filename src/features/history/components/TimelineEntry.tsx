import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isTaskOpen} from '../../../domain/task';
import {AppText, Card, Icon, Pill} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {useOperatorName} from '../../../store/directory/useOperatorName';
import {createStyles, RADIUS, SPACING} from '../../../theme';
import {describeEntry} from '../describeEntry';
import type {TimelineItem} from '../localItems';
import {TimelineNode} from './TimelineNode';

interface TimelineEntryProps extends TimelineItem {
  isLastOfDay: boolean;
}

export function TimelineEntry({
  entry,
  isWaitingToSync,
  isLastOfDay,
}: TimelineEntryProps) {
  const {t} = useTranslation();
  const {formatTime} = useFormat();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const getOperatorName = useOperatorName();
  const {
    icon,
    tone,
    title,
    authorId,
    details = [],
    note,
  } = describeEntry(entry, t);
  const hasDetailScreen = 'task' in entry || 'report' in entry;

  function openDetailScreen() {
    if ('task' in entry) {
      navigation.navigate('TaskDetail', {
        taskId: entry.task.id,
        closedTask: isTaskOpen(entry.task) ? undefined : entry.task,
      });
    } else if ('report' in entry) {
      navigation.navigate('DamageReport', {reportId: entry.report.id});
    }
  }

  return (
    <View style={styles.row}>
      <TimelineNode
        icon={icon}
        tone={tone}
        isFilled={entry.kind === 'stateChange'}
        hasConnector={!isLastOfDay}
      />
      <Card
        onPress={hasDetailScreen ? openDetailScreen : undefined}
        style={styles.card}
      >
        <View style={styles.line}>
          <AppText variant="bodyStrong" style={styles.text}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatTime(entry.at)}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {[getOperatorName(authorId), ...details].join(' · ')}
          </AppText>
          {hasDetailScreen && (
            <Icon name="chevron-forward" size={16} color="textSecondary" />
          )}
        </View>
        {note ? (
          <View style={styles.note}>
            <AppText variant="caption" numberOfLines={3}>
              {note}
            </AppText>
          </View>
        ) : null}
        {isWaitingToSync && (
          <View style={styles.syncStatus}>
            <Pill
              label={t('common.waitingToSync')}
              icon="cloud-upload-outline"
            />
          </View>
        )}
      </Card>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {flexDirection: 'row', gap: SPACING.md},
  card: {flex: 1, gap: 2, marginBottom: SPACING.sm},
  line: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm},
  text: {flex: 1},
  note: {
    marginTop: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.option,
    backgroundColor: colors.surfaceMuted,
  },
  syncStatus: {flexDirection: 'row', marginTop: 6},
}));
