import {View} from 'react-native';
import {AppText} from '../../../shared/components';
import {createStyles, RADIUS, SPACING} from '../../../theme';

const CORNER_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];
const MAX_FRAME_SIZE = 240;

interface ViewfinderFrameProps {
  hint: string;
}

/** Passes touches to the camera, which focuses and zooms. */
export function ViewfinderFrame({hint}: ViewfinderFrameProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        {CORNER_ROTATIONS.map(rotate => (
          <View key={rotate} style={[styles.layer, {transform: [{rotate}]}]}>
            <View style={styles.corner} />
          </View>
        ))}
      </View>
      <View style={styles.hint}>
        <AppText variant="captionStrong" color="onMedia" align="center">
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
  frame: {height: '60%', maxHeight: MAX_FRAME_SIZE, aspectRatio: 1},
  layer: {position: 'absolute', inset: 0},
  corner: {
    width: '22%',
    height: '22%',
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADIUS.sheet,
    borderColor: colors.accent,
  },
  hint: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: colors.headerBackground,
  },
}));
