import type {ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useAppSelector} from '../../store/hooks';
import {selectPreferences} from '../../store/preferences/preferences.slice';
import {ThemeContext, THEMES} from '../../theme';

interface ThemeProviderProps {
  children: ReactNode;
}

export function ThemeProvider({children}: ThemeProviderProps) {
  const {theme} = useAppSelector(selectPreferences);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;

  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}
