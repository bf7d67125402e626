import {View, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '../../../shared/components';
import {createStyles, RADIUS, SPACING} from '../../../theme';

interface MediaBadgeProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Text that stays legible on top of a photo. */
export function MediaBadge({label, style}: MediaBadgeProps) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={[styles.badge, style]}>
      <AppText variant="captionStrong" color="onMedia">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  badge: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colors.mediaOverlay,
    pointerEvents: 'none',
  },
}));
