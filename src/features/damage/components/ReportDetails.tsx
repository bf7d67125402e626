import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {DamageReport} from '../../../domain/damageReport';
import {AppText, Callout, LinkCard} from '../../../shared/components';
import {TASK_CATEGORY_ICONS, VEHICLE_TYPE_ICONS} from '../../../shared/icons';
import {SPACING} from '../../../theme';
import {PhotoCarousel} from '../../photos/components/PhotoCarousel';
import {useReportActions} from '../hooks/useReportActions';
import {ReportStatusPills} from './ReportStatusPills';
import {ReportTimeline} from './ReportTimeline';
import {SeverityPill} from './SeverityPill';
import {UploadProgress} from './UploadProgress';

const PHOTO_HEIGHT_RATIO = 0.27;

interface ReportDetailsProps {
  report: DamageReport;
  /** Shown below the notes. */
  children?: ReactNode;
}

export function ReportDetails({report, children}: ReportDetailsProps) {
  const {t} = useTranslation();
  const windowHeight = useWindowDimensions().height;
  const {repairTask, isRepairTaskQueued, openRepairTask, openVehicle} =
    useReportActions(report);
  const repairStatus =
    report.repairedAt === null ? repairTask?.status : 'completed';

  return (
    <>
      <PhotoCarousel
        photoIds={report.photoIds}
        height={Math.round(windowHeight * PHOTO_HEIGHT_RATIO)}
      />
      <View style={styles.group}>
        <AppText role="heading" variant="title">
          {`${report.vehicleCode} · ${t(`domain.bodyArea.${report.area}`)}`}
        </AppText>
        <View style={styles.pills}>
          <SeverityPill severity={report.severity} />
          <ReportStatusPills report={report} />
        </View>
        {report.notes ? <AppText selectable>{report.notes}</AppText> : null}
      </View>
      {children}
      <View style={styles.group}>
        <UploadProgress report={report} />
        <ReportTimeline report={report} />
        {isRepairTaskQueued && (
          <Callout
            icon={TASK_CATEGORY_ICONS.repair}
            tone="other"
            message={t('damage.detail.repairTaskQueued')}
          />
        )}
        {openRepairTask && (
          <LinkCard
            icon={TASK_CATEGORY_ICONS.repair}
            title={t('damage.detail.repairTask')}
            subtitle={repairStatus && t(`domain.taskStatus.${repairStatus}`)}
            onPress={openRepairTask}
          />
        )}
        {openVehicle && (
          <LinkCard
            icon={VEHICLE_TYPE_ICONS[report.vehicleType]}
            title={report.vehicleCode}
            subtitle={t('damage.detail.allDamage')}
            onPress={openVehicle}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACING.sm},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
