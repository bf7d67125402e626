import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode, type Ref} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, SPACING} from '../../../theme';

interface ScreenProps {
  header?: ReactNode;
  /** Shown between the header and the content, such as the offline banner. */
  banner?: ReactNode;
  /** The primary action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when `children` is a list or lays itself out. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  header,
  banner,
  footer,
  isScrollable = true,
  refreshControl,
  scrollViewRef,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      {banner}
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.scrollContent,
            {paddingBottom: contentInset + SPACING.lg},
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, {paddingBottom: contentInset}]}>
          {children}
        </View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {paddingBottom: Math.max(bottomInset, SPACING.md)},
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1},
  scrollContent: {flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
