import {type ReactNode, type Ref} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import {createStyles, SPACING} from '../../../theme';
import {useBottomInset} from '../../hooks/useBottomInset';
import {ScreenFooter} from './ScreenFooter';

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
  const bottomInset = useBottomInset();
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
        <View style={styles.content}>{children}</View>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1},
  scrollContent: {flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg},
}));
