import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {createStyles, RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../../theme';
import {AppText} from '../components/ui/AppText';
import {Icon} from '../components/ui/Icon';
import {Touchable} from '../components/ui/Touchable';
import {useDependencies} from '../hooks/useDependencies';
import {DOUBLE_TAP_INTERVAL_MS} from '../hooks/useDoubleTapGuard';
import type {Toast} from './toastContext';
import {useToast} from './useToast';

const ICON_BY_KIND = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
} as const;

interface ToastCardProps {
  toast: Toast;
}

function CountdownBar({toast}: ToastCardProps) {
  const styles = useStyles();
  const {clock} = useDependencies();
  const remainingFraction = useSharedValue(
    (toast.expiresAt - clock.getTimeMs()) / toast.durationMs,
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: remainingFraction.get()}],
  }));

  useEffect(() => {
    remainingFraction.set(
      withTiming(0, {
        duration: toast.expiresAt - clock.getTimeMs(),
        easing: Easing.linear,
      }),
    );
  }, [clock, remainingFraction, toast]);

  return <Animated.View style={[styles.countdownBar, animatedStyle]} />;
}

export function ToastCard({toast}: ToastCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {clock} = useDependencies();
  const {dismissToast} = useToast();
  const [isDisabled, setIsDisabled] = useState(true);
  const {action, kind} = toast;
  const isError = kind === 'error';
  const accentColor = isError ? 'onPrimary' : 'accent';

  // The button can appear under the finger between the taps of a double tap.
  useEffect(
    () => clock.startTimer(DOUBLE_TAP_INTERVAL_MS, () => setIsDisabled(false)),
    [clock],
  );

  function handlePress() {
    dismissToast(toast.id);
    return action?.onPress();
  }

  return (
    <View style={[styles.card, isError && styles.errorCard]}>
      <Icon name={ICON_BY_KIND[kind]} size={22} color={accentColor} />
      <AppText
        role="alert"
        color={isError ? 'onPrimary' : 'onHeader'}
        numberOfLines={5}
        style={styles.message}
      >
        {toast.message}
      </AppText>
      <Touchable
        aria-label={action?.label ?? t('common.dismiss')}
        disabled={isDisabled}
        onPress={handlePress}
        style={styles.action}
      >
        {action ? (
          <AppText variant="heading" color={accentColor} align="right">
            {action.label}
          </AppText>
        ) : (
          <Icon
            name="close"
            color={isError ? 'onPrimary' : 'onHeaderSecondary'}
          />
        )}
      </Touchable>
      {action && !isError && <CountdownBar toast={toast} />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.headerBorder,
    backgroundColor: colors.toastBackground,
  },
  errorCard: {backgroundColor: colors.problem},
  message: {
    flex: 1,
    paddingLeft: SPACING.md,
    paddingVertical: 10,
    fontSize: 14,
    lineHeight: 19,
  },
  action: {
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '45%',
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    // The button is disabled too briefly to be dimmed.
    opacity: 1,
  },
  countdownBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: colors.accent,
  },
}));
