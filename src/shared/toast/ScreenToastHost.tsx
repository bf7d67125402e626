import {NavigationContext, useIsFocused} from '@react-navigation/native';
import {useContext} from 'react';
import {ToastHost} from './ToastHost';

function FocusedToastHost() {
  return useIsFocused() ? <ToastHost layer="screen" /> : null;
}

/** Gives the toasts a row above a screen's bottom controls, which they would otherwise cover. */
export function ScreenToastHost() {
  // The recovery screen is outside the navigator.
  return useContext(NavigationContext) ? <FocusedToastHost /> : null;
}
