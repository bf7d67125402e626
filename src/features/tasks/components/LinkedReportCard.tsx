import {useTranslation} from 'react-i18next';
import {LinkCard} from '../../../shared/components';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {selectReportsById} from '../../../store/damage/damage.selectors';
import {useAppSelector} from '../../../store/hooks';

interface LinkedReportCardProps {
  reportId: string;
}

export function LinkedReportCard({reportId}: LinkedReportCardProps) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const report = useAppSelector(state => selectReportsById(state)[reportId]);
  const details = [
    report && t(`domain.bodyArea.${report.area}`),
    report?.severity && t(`domain.severity.${report.severity}`),
  ];

  return (
    <LinkCard
      icon="camera-outline"
      tone="problem"
      title={t('tasks.detail.damageReport')}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('DamageReport', {reportId})}
    />
  );
}
