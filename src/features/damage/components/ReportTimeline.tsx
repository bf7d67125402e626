import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DamageReport} from '../../../domain/damageReport';
import {AppText, Card, ListRow} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useOperatorName} from '../../../store/directory/useOperatorName';
import {useServerTime} from '../../../store/useServerTime';
import {SPACING} from '../../../theme';
import {STATUS_APPEARANCE} from '../statusAppearance';

interface ReportTimelineProps {
  report: DamageReport;
}

export function ReportTimeline({report}: ReportTimelineProps) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const getOperatorName = useOperatorName();
  const nowMs = useServerTime();
  const {status, reviewedAt, repairedAt} = report;

  return (
    <Card style={styles.timeline}>
      <ListRow
        icon="camera-outline"
        tone="problem"
        title={t('damage.timeline.reported', {
          name: getOperatorName(report.reporterId),
        })}
        subtitle={formatDateTime(report.createdAt, nowMs)}
      />
      {status !== 'pending' && (
        <ListRow
          {...STATUS_APPEARANCE[status]}
          title={t(`damage.timeline.${status}`, {
            name: getOperatorName(report.reviewerId),
          })}
          subtitle={reviewedAt ? formatDateTime(reviewedAt, nowMs) : undefined}
        />
      )}
      {report.rejectReason ? (
        <AppText selectable style={styles.reason}>
          {report.rejectReason}
        </AppText>
      ) : null}
      {repairedAt !== null && (
        <ListRow
          {...STATUS_APPEARANCE.repaired}
          title={t('damage.timeline.repaired')}
          subtitle={formatDateTime(repairedAt, nowMs)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  timeline: {gap: SPACING.md},
  reason: {marginTop: -SPACING.sm, marginLeft: 56},
});
