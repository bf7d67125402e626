import {useTranslation} from 'react-i18next';
import {SEVERITIES, type Severity} from '../../../domain/damageReport';
import {FieldError, OptionGrid, Section} from '../../../shared/components';

interface SeverityFieldProps {
  value: Severity | null;
  isRequired: boolean;
  errorMessage?: string;
  onChange(severity: Severity): void;
}

export function SeverityField({
  value,
  isRequired,
  errorMessage,
  onChange,
}: SeverityFieldProps) {
  const {t} = useTranslation();
  const emptyHint = isRequired ? undefined : t('common.optional');
  return (
    <Section
      title={t('damage.severity')}
      hint={value ? t(`damage.severityHint.${value}`) : emptyHint}
    >
      <OptionGrid
        accessibilityLabel={t('damage.severity')}
        options={SEVERITIES.map(severity => ({
          value: severity,
          label: t(`domain.severity.${severity}`),
        }))}
        value={value}
        onChange={onChange}
      />
      <FieldError message={errorMessage} />
    </Section>
  );
}
