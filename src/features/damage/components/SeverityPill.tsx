import {useTranslation} from 'react-i18next';
import type {Severity} from '../../../domain/damageReport';
import {Pill} from '../../../shared/components';
import {getSeverityTone} from '../severityTone';

interface SeverityPillProps {
  severity: Severity | null;
}

export function SeverityPill({severity}: SeverityPillProps) {
  const {t} = useTranslation();
  return (
    <Pill
      label={t(severity ? `domain.severity.${severity}` : 'damage.noSeverity')}
      tone={getSeverityTone(severity)}
    />
  );
}
