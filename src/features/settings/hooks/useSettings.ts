import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {
  selectActiveBranch,
  selectActiveDepot,
  selectOperatorNamesById,
} from '../../../store/directory/directory.selectors';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  preferencesChanged,
  selectPreferences,
  type Preferences,
} from '../../../store/preferences/preferences.slice';
import {selectOperator} from '../../../store/session/session.slice';
import {useSyncStatus} from '../../outbox/hooks/useSyncStatus';

export function useSettings() {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const operator = useAppSelector(selectOperator);
  const namesById = useAppSelector(selectOperatorNamesById);

  return {
    operator: operator && {
      ...operator,
      displayName: namesById.get(operator.id) ?? operator.displayName,
    },
    branch: useAppSelector(selectActiveBranch),
    depot: useAppSelector(selectActiveDepot),
    preferences: useAppSelector(selectPreferences),
    syncStatus: useSyncStatus(),
    changePreferences: (changes: Partial<Preferences>) =>
      dispatch(preferencesChanged(changes)),
    openOutbox: () => navigation.navigate('Outbox'),
  };
}
