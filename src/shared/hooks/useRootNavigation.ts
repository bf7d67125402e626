import {useNavigation} from '@react-navigation/native';
import type {RootNavigation} from '../navigation.types';

/** Use `popTo('Main', {screen})` to reach a tab; `navigate` would push a second tab bar. */
export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
