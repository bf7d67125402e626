import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {createStyles} from '../../../theme';
import {Logo} from '../components/Logo';

/** Continues the native launch screen while the stored session is read. */
export function LaunchScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.appName')}
      style={styles.screen}
    >
      <StatusBar barStyle="light-content" />
      <Logo size={96} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.headerBackground,
  },
}));
