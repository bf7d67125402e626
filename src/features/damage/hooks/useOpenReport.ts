import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';

export function useOpenReport(): (reportId: string) => void {
  const navigation = useRootNavigation();
  return reportId => navigation.navigate('DamageReport', {reportId});
}
