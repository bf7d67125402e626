import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {VehicleType} from '../../../domain/vehicleTypes';
import {RADIUS, SPACING, useTheme, type Tone} from '../../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {VehicleDrawing} from './VehicleDrawing';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** A vehicle for an empty collection, an icon for an error or a permission. */
  illustration: {vehicleType: VehicleType} | {icon: IconName};
  tone?: Tone;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  illustration,
  tone = 'primary',
  children,
}: EmptyStateProps) {
  const {colors} = useTheme();
  const isIcon = 'icon' in illustration;

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.disc,
          isIcon ? styles.iconDisc : styles.drawingDisc,
          {backgroundColor: colors[`${tone}Tint`]},
        ]}
      >
        {isIcon ? (
          <Icon name={illustration.icon} size={44} color={tone} />
        ) : (
          <VehicleDrawing type={illustration.vehicleType} width={146} />
        )}
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADIUS.round,
  },
  iconDisc: {width: 96, height: 96},
  drawingDisc: {width: 172, height: 172},
  message: {maxWidth: 310},
  actions: {gap: SPACING.sm, marginTop: SPACING.lg, minWidth: 180},
});
