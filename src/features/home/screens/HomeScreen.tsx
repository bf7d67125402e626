import {useTranslation} from 'react-i18next';
import {RefreshControl, ScrollView, View} from 'react-native';
import {LoadError, Screen} from '../../../shared/components';
import {createStyles, SPACING, useTheme} from '../../../theme';
import {NotificationPrompt} from '../../notifications/components/NotificationPrompt';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {DamageReviewCard} from '../components/DamageReviewCard';
import {HomeHeader} from '../components/HomeHeader';
import {KpiPanel} from '../components/KpiPanel';
import {Shortcuts} from '../components/Shortcuts';
import {StateBreakdown} from '../components/StateBreakdown';
import {useHome} from '../hooks/useHome';

export function HomeScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {
    kpis,
    receivedAt,
    errorStatus,
    isLoading,
    isRefreshing,
    isSupervisor,
    refreshManually,
    openSubset,
  } = useHome();

  return (
    <Screen header={<HomeHeader updatedAt={receivedAt} />} isScrollable={false}>
      <View style={styles.overscrollBackground} />
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshManually}
            tintColor={colors.accent}
            colors={[colors.onAccent]}
            progressBackgroundColor={colors.accent}
          />
        }
      >
        <KpiPanel kpis={kpis} isLoading={isLoading} onOpen={openSubset} />
        <OfflineBanner dataTimeMs={receivedAt} />
        <View style={styles.cards}>
          {errorStatus && (
            <LoadError
              title={t('home.kpis.errorTitle')}
              status={errorStatus}
              onRetry={refreshManually}
            />
          )}
          <Shortcuts vehicleCount={kpis?.vehicleCount ?? null} />
          {isSupervisor && <DamageReviewCard />}
          {(kpis || isLoading) && (
            <StateBreakdown kpis={kpis} onOpen={openSubset} />
          )}
          <NotificationPrompt />
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  overscrollBackground: {
    position: 'absolute',
    width: '100%',
    height: '50%',
    backgroundColor: colors.headerBackground,
  },
  content: {flexGrow: 1},
  cards: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    backgroundColor: colors.background,
  },
}));
