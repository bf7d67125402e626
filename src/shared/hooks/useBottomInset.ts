import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {createContext, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export const IsInSheetContext = createContext(false);

/** The home indicator's inset, or 0 where a tab bar or a sheet already applies it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isInSheet = useContext(IsInSheetContext);
  return hasTabBar || isInSheet ? 0 : insets.bottom;
}
