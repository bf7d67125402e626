import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Easing, Platform, ScrollView, View} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, RADIUS, SPACING} from '../../../theme';
import {IsInSheetContext} from '../../hooks/useBottomInset';
import {ToastHost} from '../../toast/ToastHost';
import {TitleBlock} from '../layout/TitleBlock';
import {IconButton} from './IconButton';

const SLIDE_DISTANCE = 72;
const SLIDE_DURATION_MS = 180;

interface SheetProps {
  isVisible: boolean;
  onClose(): void;
  /** Omit to draw the header in `children`. */
  title?: string;
  subtitle?: string;
  /** Replaces the close button beside the title. */
  headerAccessory?: ReactNode;
  /** Stays visible below the content. */
  footer?: ReactNode;
  /** False when `children` contains its own list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet as tall as its content. iOS cannot present two sibling modals:
 * render a second one inside the first, or swap the content if both close together.
 */
export function Sheet({isVisible, ...sheetProps}: SheetProps) {
  // A native modal would cover the screen that a notification opens.
  const isScreenFocused = useIsFocused();
  return isVisible && isScreenFocused ? (
    <IsInSheetContext value>
      <PresentedSheet {...sheetProps} />
    </IsInSheetContext>
  ) : null;
}

function useSlideOffset() {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(
    () => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE),
  );
  useEffect(() => {
    const animation = Animated.timing(offset, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return animation.stop;
  }, [offset]);
  return offset;
}

function PresentedSheet({
  onClose,
  title,
  subtitle,
  headerAccessory,
  footer,
  isScrollable = true,
  children,
}: Omit<SheetProps, 'isVisible'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const slideOffset = useSlideOffset();
  // RBSheet's drag handler keeps the `onClose` of its first render.
  const latestOnClose = useRef(onClose);
  latestOnClose.current = onClose;

  return (
    <RBSheet
      draggable
      closeDuration={0}
      onClose={() => latestOnClose.current()}
      customModalProps={{
        visible: true,
        // iOS ignores a request to present or dismiss a modal while another animates.
        animationType: Platform.OS === 'ios' ? 'none' : 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onRequestClose: onClose,
      }}
      customAvoidingViewProps={{
        behavior: 'padding',
        onAccessibilityEscape: onClose,
      }}
      customStyles={{
        wrapper: styles.backdrop,
        draggableIcon: styles.handle,
        container: [
          styles.sheet,
          {
            top: slideOffset,
            marginTop: insets.top + SPACING.sm,
            paddingBottom: Math.max(insets.bottom, SPACING.md),
          },
        ],
      }}
    >
      <ToastHost />
      {title ? (
        <View style={styles.header}>
          <TitleBlock title={title} subtitle={subtitle} isLarge />
          {headerAccessory ?? (
            <IconButton
              icon="close"
              variant="plain"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
              style={styles.closeButton}
            />
          )}
        </View>
      ) : null}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </RBSheet>
  );
}

const useStyles = createStyles(colors => ({
  backdrop: {backgroundColor: colors.backdrop},
  sheet: {
    height: 'auto',
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {height: 4, backgroundColor: colors.border},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  closeButton: {marginRight: -SPACING.sm},
  content: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 2},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
}));
