import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SEVERITIES, type Severity} from '../../../domain/damageReport';
import {Button, RadioCard, Sheet} from '../../../shared/components';
import {SPACING} from '../../../theme';
import {SeverityBars} from './SeverityBars';

interface SeveritySheetProps {
  onApprove(severity: Severity): Promise<void>;
  onClose(): void;
}

export function SeveritySheet({onApprove, onClose}: SeveritySheetProps) {
  const {t} = useTranslation();
  const [selectedSeverity, setSelectedSeverity] = useState<Severity>();

  return (
    <Sheet
      isVisible
      title={t('damage.review.severityTitle')}
      subtitle={t('damage.review.severitySubtitle')}
      onClose={onClose}
      footer={
        <Button
          label={t(
            selectedSeverity
              ? `damage.review.approveAs.${selectedSeverity}`
              : 'damage.review.chooseSeverity',
          )}
          isDisabled={!selectedSeverity}
          onPress={() => selectedSeverity && onApprove(selectedSeverity)}
        />
      }
    >
      <View
        role="radiogroup"
        aria-label={t('damage.severity')}
        style={styles.options}
      >
        {SEVERITIES.map(severity => (
          <RadioCard
            key={severity}
            title={t(`domain.severity.${severity}`)}
            subtitle={t(`damage.severityHint.${severity}`)}
            leading={<SeverityBars severity={severity} />}
            isSelected={severity === selectedSeverity}
            onPress={() => setSelectedSeverity(severity)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: {gap: SPACING.sm},
});
