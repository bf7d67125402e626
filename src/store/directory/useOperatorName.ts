import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../hooks';
import {selectOperatorNamesById} from './directory.selectors';

/** Returns a function from a user ID to a name. An empty ID is the operator's platform. */
export function useOperatorName(): (userId: string | null) => string {
  const {t} = useTranslation();
  const namesById = useAppSelector(selectOperatorNamesById);
  return useCallback(
    userId =>
      userId
        ? (namesById.get(userId) ?? t('common.unknownColleague'))
        : t('common.platform'),
    [namesById, t],
  );
}
