import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  AppText,
  FocusedStatusBar,
  VehicleDrawing,
} from '../../../shared/components';
import {createStyles, RADIUS, SPACING} from '../../../theme';
import {Logo} from './Logo';

const DRAWN_VEHICLE_TYPES = ['scooter', 'ebike', 'moped'] as const;
const COMPACT_WINDOW_HEIGHT = 760;

interface AuthLayoutProps {
  children: ReactNode;
}

export function AuthLayout({children}: AuthLayoutProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const drawingWidth = (width - SPACING.lg) / DRAWN_VEHICLE_TYPES.length;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {paddingTop: insets.top}]}
    >
      <FocusedStatusBar />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View
          style={[
            styles.brand,
            height < COMPACT_WINDOW_HEIGHT && styles.compactBrand,
          ]}
        >
          <Logo size={56} />
          <View style={styles.brandText}>
            <AppText variant="display" color="onHeader">
              {t('common.appName')}
            </AppText>
            <AppText color="onHeaderSecondary">{t('auth.tagline')}</AppText>
          </View>
        </View>
        <View aria-hidden style={styles.vehicles}>
          {DRAWN_VEHICLE_TYPES.map(type => (
            <VehicleDrawing key={type} type={type} width={drawingWidth} />
          ))}
        </View>
        <View
          style={[styles.panel, {paddingBottom: insets.bottom + SPACING.lg}]}
        >
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.headerBackground},
  content: {flexGrow: 1},
  brand: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.md,
  },
  compactBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
  },
  brandText: {flexShrink: 1},
  vehicles: {flexDirection: 'row', justifyContent: 'center', marginBottom: -3},
  panel: {
    gap: SPACING.lg,
    padding: SPACING.xxl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
