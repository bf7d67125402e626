import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';

/** Makes the status bar light while a screen with a dark top is focused. */
export function FocusedStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
