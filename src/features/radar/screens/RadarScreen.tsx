import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, ScreenHeader} from '../../../shared/components';
import {
  createStyles,
  RADIUS,
  SPACING,
  ThemeContext,
  THEMES,
} from '../../../theme';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {ActiveFilters} from '../components/ActiveFilters';
import {RadarIdleView} from '../components/RadarIdleView';
import {RadarTrackingView} from '../components/RadarTrackingView';
import {useRadar} from '../hooks/useRadar';

/** Dark in both themes. */
export function RadarScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const radar = useRadar();
  const isTracking = radar.status === 'tracking';

  return (
    <ThemeContext value={THEMES.dark}>
      <View
        style={[
          styles.screen,
          {paddingBottom: Math.max(insets.bottom, SPACING.md)},
        ]}
      >
        <ScreenHeader
          isInverted
          leading="back"
          title={t('radar.title')}
          actions={
            isTracking && (
              <View style={styles.rank}>
                <AppText variant="label" color="onHeader">
                  {t('radar.rank', {
                    rank: radar.targetIndex + 1,
                    total: radar.targetCount,
                  })}
                </AppText>
              </View>
            )
          }
        >
          <ActiveFilters />
        </ScreenHeader>
        <OfflineBanner />
        {isTracking ? (
          <RadarTrackingView radar={radar} />
        ) : (
          <RadarIdleView status={radar.status} />
        )}
      </View>
    </ThemeContext>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.headerBackground},
  rank: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colors.headerTile,
  },
}));
