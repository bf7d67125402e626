import {usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';

/** Requires confirmation to leave the screen while `hasUnsavedText`. `closeScreen` bypasses it. */
export function useExitGuard(hasUnsavedText: boolean) {
  const navigation = useRootNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedText, ({data}) => {
    if (isExitAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setIsConfirming(true);
    }
  });

  function closeScreen() {
    isExitAllowed.current = true;
    setIsConfirming(false);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {isConfirming, closeScreen, cancelExit: () => setIsConfirming(false)};
}
