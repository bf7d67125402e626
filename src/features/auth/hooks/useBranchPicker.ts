import {useState} from 'react';
import {selectIsOffline} from '../../../store/connection/connection.slice';
import {
  selectBranchesWithDepots,
  selectIsDirectoryLoaded,
} from '../../../store/directory/directory.selectors';
import {
  refreshDirectory,
  switchBranch,
} from '../../../store/directory/directory.thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectOperator} from '../../../store/session/session.slice';
import {signOut} from '../../../store/session/session.thunks';

export function useBranchPicker() {
  const dispatch = useAppDispatch();
  const branches = useAppSelector(selectBranchesWithDepots);
  const isLoaded = useAppSelector(selectIsDirectoryLoaded);
  const isOffline = useAppSelector(selectIsOffline);
  const defaultBranchId = useAppSelector(selectOperator)?.defaultBranchId;
  const [selectedBranchId, selectBranch] = useState(defaultBranchId);
  const selectedBranch =
    branches.find(({id}) => id === selectedBranchId) ?? branches[0];

  // The store opens a user's only branch by itself.
  const isOpeningOnlyBranch =
    branches.length === 1 && selectedBranch?.depots.length !== 0;
  const isLoading = !isLoaded || isOpeningOnlyBranch;

  return {
    branches,
    defaultBranchId,
    selectedBranch,
    isLoading,
    isOffline,
    selectBranch,
    openSelectedBranch: () =>
      selectedBranch && dispatch(switchBranch(selectedBranch.id)),
    reloadBranches: () => dispatch(refreshDirectory()),
    signOut: () => dispatch(signOut()),
  };
}
