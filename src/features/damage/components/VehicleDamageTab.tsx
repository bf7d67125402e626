import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isSevere} from '../../../domain/damageReport';
import type {BodyArea} from '../../../domain/vehicleTypes';
import {
  Button,
  Callout,
  Card,
  LinkCard,
  Screen,
  Section,
  SkeletonList,
} from '../../../shared/components';
import type {DamageDraft} from '../../../store/damage/damageDrafts.slice';
import {SPACING} from '../../../theme';
import {useOpenReport} from '../hooks/useOpenReport';
import {useVehicleDamage} from '../hooks/useVehicleDamage';
import type {MarkerKind} from './AreaMarker';
import {DamageDiagram} from './DamageDiagram';
import {ReportRow} from './ReportRow';
import {ResolvedReports} from './ResolvedReports';

interface VehicleDamageTabProps {
  vehicleId: string;
}

export function VehicleDamageTab({vehicleId}: VehicleDamageTabProps) {
  const {t} = useTranslation();
  const openReport = useOpenReport();
  const damage = useVehicleDamage(vehicleId);
  const {vehicle, reports, isLoaded} = damage;
  if (!vehicle) {
    return null;
  }

  const findReport = (area: BodyArea) =>
    reports.find(report => report.area === area);

  function getMarkerKind(area: BodyArea): MarkerKind | null {
    const report = findReport(area);
    if (!report) {
      return null;
    }
    return isSevere(report.severity) ? 'severe' : 'damaged';
  }

  function openAreaReport(area: BodyArea) {
    const report = findReport(area);
    if (report) {
      openReport(report.id);
    }
  }

  function describeDraft({area, photos}: DamageDraft): string {
    const photoCount = t('damage.draft.photoCount', {count: photos.length});
    return area
      ? `${t(`domain.bodyArea.${area}`)} · ${photoCount}`
      : photoCount;
  }

  return (
    <Screen
      footer={
        <Button
          icon="camera-outline"
          label={t('damage.reportDamage')}
          onPress={damage.reportDamage}
        />
      }
    >
      {damage.drafts.map(draft => (
        <LinkCard
          key={draft.reportId}
          icon="create-outline"
          tone="service"
          title={t('damage.draft.title')}
          subtitle={describeDraft(draft)}
          onPress={() => damage.continueDraft(draft)}
        />
      ))}
      <Card style={styles.diagramCard}>
        <DamageDiagram
          vehicleType={vehicle.type}
          getMarkerKind={getMarkerKind}
          onAreaPress={openAreaReport}
        />
        {isLoaded && reports.length === 0 && (
          <Callout
            icon="checkmark-circle"
            tone="functional"
            message={t('damage.tab.noDamage')}
          />
        )}
        {!isLoaded && damage.isOffline && (
          <Callout
            icon="cloud-offline-outline"
            tone="other"
            message={t('damage.notLoaded')}
          />
        )}
      </Card>
      {!isLoaded && !damage.isOffline && <SkeletonList rowCount={2} />}
      {reports.length > 0 && (
        <Section variant="group" title={t('damage.tab.unresolved')}>
          {reports.map(report => (
            <ReportRow key={report.id} report={report} onPress={openReport} />
          ))}
        </Section>
      )}
      {isLoaded && (
        <ResolvedReports
          key={damage.historyKey}
          branchId={vehicle.branchId}
          vehicleId={vehicleId}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  diagramCard: {gap: SPACING.md},
});
