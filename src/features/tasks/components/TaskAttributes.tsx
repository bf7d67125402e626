import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Task} from '../../../domain/task';
import {AppText, Callout, Grid} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useOperatorName} from '../../../store/directory/useOperatorName';
import {createStyles, RADIUS, SPACING} from '../../../theme';
import {getTaskClosure} from '../getTaskClosure';

interface AttributeProps {
  label: string;
  value: string;
  detail?: string;
}

function Attribute({label, value, detail}: AttributeProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.attribute}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="bodyStrong">{value}</AppText>
      {detail ? (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

interface TaskAttributesProps {
  task: Task;
  nowMs: number;
}

export function TaskAttributes({task, nowMs}: TaskAttributesProps) {
  const {t} = useTranslation();
  const {formatDateTime, formatShortDateTime} = useFormat();
  const getOperatorName = useOperatorName();
  const {assigneeId, dueAt, release, status} = task;
  const closure = getTaskClosure(task);

  return (
    <>
      {release && (
        <Callout
          icon="return-up-back"
          tone={closure ? 'other' : 'service'}
          message={[
            t('tasks.detail.released', {
              reason: t(`domain.releaseReason.${release.reason}`),
            }),
            `${getOperatorName(release.userId)} · ${formatDateTime(release.at, nowMs)}`,
          ].join('\n')}
        />
      )}
      <Grid columnCount={2}>
        <Attribute
          label={t('tasks.field.priority')}
          value={t(`domain.taskPriority.${task.priority}`)}
        />
        <Attribute
          label={t('tasks.field.due')}
          value={
            dueAt === null
              ? t('tasks.form.noDueTime')
              : formatShortDateTime(dueAt, nowMs)
          }
        />
        <Attribute
          label={t('tasks.field.createdBy')}
          value={getOperatorName(task.createdBy)}
          detail={formatDateTime(task.createdAt, nowMs)}
        />
        {closure ? (
          <Attribute
            label={t(
              status === 'completed'
                ? 'tasks.field.completedBy'
                : 'tasks.field.cancelledBy',
            )}
            value={getOperatorName(closure.userId)}
            detail={formatDateTime(closure.at, nowMs)}
          />
        ) : (
          <Attribute
            label={t('tasks.field.assignee')}
            value={
              assigneeId
                ? getOperatorName(assigneeId)
                : t('tasks.detail.unassigned')
            }
            detail={t(
              status === 'open'
                ? 'tasks.detail.notStarted'
                : 'tasks.detail.started',
            )}
          />
        )}
      </Grid>
    </>
  );
}

const useStyles = createStyles(colors => ({
  attribute: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.option,
    backgroundColor: colors.surfaceMuted,
  },
}));
