import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';

/** The result does nothing once the user has left, so it never closes another screen. */
export function useCloseScreen(): () => void {
  const navigation = useRootNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
