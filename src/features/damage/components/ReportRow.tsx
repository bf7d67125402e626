import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DamageReport} from '../../../domain/damageReport';
import {AppText, Card, Icon, Pill} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {VEHICLE_TYPE_ICONS} from '../../../shared/icons';
import {useOperatorName} from '../../../store/directory/useOperatorName';
import {useServerTime} from '../../../store/useServerTime';
import {SPACING} from '../../../theme';
import {PhotoThumbnail} from '../../photos/components/PhotoThumbnail';
import {ReportStatusPills} from './ReportStatusPills';
import {SeverityPill} from './SeverityPill';

interface ReportRowProps {
  report: DamageReport;
  /** Names the vehicle in place of the status, for the review queue. */
  showsVehicle?: boolean;
  onPress(reportId: string): void;
}

export function ReportRow({report, showsVehicle, onPress}: ReportRowProps) {
  const {t} = useTranslation();
  const {formatAge} = useFormat();
  const getOperatorName = useOperatorName();
  const nowMs = useServerTime();
  const area = t(`domain.bodyArea.${report.area}`);

  return (
    <Card onPress={() => onPress(report.id)} style={styles.row}>
      <PhotoThumbnail photoIds={report.photoIds} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {showsVehicle ? `${report.vehicleCode} · ${area}` : area}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {`${formatAge(report.createdAt, nowMs)} · ${getOperatorName(report.reporterId)}`}
        </AppText>
        <View style={styles.pills}>
          <SeverityPill severity={report.severity} />
          {showsVehicle ? (
            <Pill
              icon={VEHICLE_TYPE_ICONS[report.vehicleType]}
              label={t(`domain.vehicleType.${report.vehicleType}`)}
            />
          ) : (
            <ReportStatusPills report={report} />
          )}
        </View>
        {report.rejectReason ? (
          <AppText variant="caption" numberOfLines={2} style={styles.reason}>
            {report.rejectReason}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1, marginLeft: SPACING.md},
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginTop: 6,
  },
  reason: {marginTop: 6},
});
