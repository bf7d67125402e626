import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {BodyArea} from '../../../domain/vehicleTypes';
import {Icon, Touchable, type IconName} from '../../../shared/components';
import {
  createStyles,
  RADIUS,
  TOUCH_TARGET_SIZE,
  useTheme,
  type ColorName,
} from '../../../theme';

const MARKER_APPEARANCE = {
  empty: {icon: 'add', fill: 'surface', content: 'primary'},
  selected: {icon: {mdi: 'check-bold'}, fill: 'problem', content: 'onPrimary'},
  damaged: {
    icon: {mdi: 'exclamation-thick'},
    fill: 'service',
    content: 'onPrimary',
  },
  severe: {
    icon: {mdi: 'exclamation-thick'},
    fill: 'problem',
    content: 'onPrimary',
  },
} satisfies Record<
  string,
  {icon: IconName; fill: ColorName; content: ColorName}
>;

export type MarkerKind = keyof typeof MARKER_APPEARANCE;

interface AreaMarkerProps {
  area: BodyArea;
  kind: MarkerKind;
  centerX: number;
  centerY: number;
  onPress(area: BodyArea): void;
}

export function AreaMarker({
  area,
  kind,
  centerX,
  centerY,
  onPress,
}: AreaMarkerProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const {icon, fill, content} = MARKER_APPEARANCE[kind];

  return (
    <Touchable
      aria-label={t(`damage.marker.${kind}`, {
        area: t(`domain.bodyArea.${area}`),
      })}
      onPress={() => onPress(area)}
      style={[styles.touchTarget, {left: centerX, top: centerY}]}
    >
      {kind !== 'empty' && (
        <View style={[styles.halo, {backgroundColor: colors[fill]}]} />
      )}
      <View
        style={[
          styles.disc,
          kind === 'empty' && styles.emptyDisc,
          {backgroundColor: colors[fill], borderColor: colors[content]},
        ]}
      >
        <Icon name={icon} size={15} color={content} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  touchTarget: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    margin: -TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    inset: 4,
    borderRadius: RADIUS.round,
    opacity: 0.25,
  },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
  },
  emptyDisc: {width: 22, height: 22, borderWidth: 1.5},
}));
