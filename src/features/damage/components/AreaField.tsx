import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DamageReport} from '../../../domain/damageReport';
import {
  getVehicleTypeSpec,
  type BodyArea,
  type VehicleType,
} from '../../../domain/vehicleTypes';
import {
  Button,
  Callout,
  Card,
  FieldError,
  Section,
} from '../../../shared/components';
import {SPACING} from '../../../theme';
import {useOpenReport} from '../hooks/useOpenReport';
import {AreaChips} from './AreaChips';
import type {MarkerKind} from './AreaMarker';
import {DamageDiagram} from './DamageDiagram';
import {ReportRow} from './ReportRow';

interface AreaFieldProps {
  vehicleType: VehicleType;
  value: BodyArea | null;
  existingReports: DamageReport[];
  errorMessage?: string;
  onChange(area: BodyArea): void;
  /** Offers to use an existing report in place of a new one. */
  onUseReport?(reportId: string): void;
}

export function AreaField({
  vehicleType,
  value,
  existingReports,
  errorMessage,
  onChange,
  onUseReport,
}: AreaFieldProps) {
  const {t} = useTranslation();
  const openReport = useOpenReport();
  const reportedAreas = existingReports.map(({area}) => area);
  const areaReports = existingReports.filter(({area}) => area === value);

  function getMarkerKind(area: BodyArea): MarkerKind {
    if (area === value) {
      return 'selected';
    }
    return reportedAreas.includes(area) ? 'damaged' : 'empty';
  }

  return (
    <Section title={t('damage.form.area')}>
      <FieldError message={errorMessage} />
      <Card style={styles.card}>
        <DamageDiagram
          vehicleType={vehicleType}
          getMarkerKind={getMarkerKind}
          onAreaPress={onChange}
        />
        <AreaChips
          areas={getVehicleTypeSpec(vehicleType).areas}
          reportedAreas={reportedAreas}
          value={value}
          onChange={onChange}
        />
      </Card>
      {areaReports.length > 0 && (
        <Callout
          icon="alert-circle"
          message={t('damage.form.alreadyReported')}
        />
      )}
      {areaReports.map(report => (
        <Fragment key={report.id}>
          <ReportRow report={report} onPress={openReport} />
          {onUseReport && (
            <Button
              label={t('damage.form.useExistingReport')}
              variant="tonal"
              size="compact"
              onPress={() => onUseReport(report.id)}
            />
          )}
        </Fragment>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingBottom: SPACING.sm},
});
