import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {InspectionResult} from '../../../domain/task';
import {
  Card,
  LinkCard,
  ListRow,
  Pill,
  Section,
} from '../../../shared/components';
import {useOpenReport} from '../hooks/useOpenReport';

interface InspectionSummaryProps {
  results: InspectionResult[];
}

export function InspectionSummary({results}: InspectionSummaryProps) {
  const {t} = useTranslation();
  const openReport = useOpenReport();
  const passedResults = results.filter(({result}) => result === 'passed');
  const failedResults = results.filter(({result}) => result === 'failed');

  function renderFailure({itemId, damageReportId}: InspectionResult) {
    const rowProps = {
      icon: 'warning',
      tone: 'problem',
      title: t(`damage.checklist.${itemId}.name`),
      subtitle: t('damage.inspection.failed'),
    } as const;
    return damageReportId ? (
      <LinkCard
        key={itemId}
        {...rowProps}
        onPress={() => openReport(damageReportId)}
      />
    ) : (
      <Card key={itemId}>
        <ListRow {...rowProps} />
      </Card>
    );
  }

  return (
    <Section
      title={t('damage.inspection.result')}
      hint={t('damage.inspection.passedCount', {
        passedCount: passedResults.length,
        itemCount: results.length,
      })}
    >
      {failedResults.map(renderFailure)}
      {passedResults.length > 0 && (
        <Card style={styles.passedItems}>
          {passedResults.map(({itemId}) => (
            <Pill
              key={itemId}
              icon="checkmark"
              tone="functional"
              label={t(`damage.checklist.${itemId}.name`)}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  passedItems: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
