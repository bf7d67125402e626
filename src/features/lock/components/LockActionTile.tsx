import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {LoggedLockAction} from '../../../domain/lockEvent';
import {AppText, Icon, Touchable} from '../../../shared/components';
import {
  useControlVariant,
  type ControlVariant,
} from '../../../shared/components/ui/controlVariants';
import {RADIUS, SPACING} from '../../../theme';
import {FILLED_ACTION_ICONS} from '../actionIcons';

interface LockActionTileProps {
  action: LoggedLockAction;
  variant: ControlVariant;
  onPress(): void;
}

export function LockActionTile({
  action,
  variant,
  onPress,
}: LockActionTileProps) {
  const {t} = useTranslation();
  const {containerStyle, contentColor} = useControlVariant(variant);
  const label = t(`lock.actions.${action}.label`);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, containerStyle]}
    >
      <Icon name={FILLED_ACTION_ICONS[action]} size={44} color={contentColor} />
      <AppText variant="heading" color={contentColor} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 136,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
