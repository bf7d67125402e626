import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Modal from 'react-native-modal';
import {createStyles, RADIUS, SPACING, useTheme} from '../../../theme';
import {ToastHost} from '../../toast/ToastHost';
import {AppText} from './AppText';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface ConfirmDialogProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): unknown;
  onCancel(): void;
}

export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const isScreenFocused = useIsFocused();
  if (!isVisible || !isScreenFocused) {
    return null;
  }

  return (
    <Modal
      isVisible
      statusBarTranslucent
      animationIn="fadeIn"
      animationInTiming={150}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      backdropTransitionInTiming={150}
      onBackButtonPress={onCancel}
      onBackdropPress={onCancel}
      style={styles.modal}
    >
      <View role="alertdialog" style={styles.dialog}>
        <IconTile icon={icon} tone={isDestructive ? 'problem' : 'primary'} />
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={onCancel}
          />
        </View>
      </View>
      <ToastHost placement="top" />
    </Modal>
  );
}

const useStyles = createStyles(colors => ({
  modal: {margin: 0},
  dialog: {
    gap: SPACING.md,
    margin: SPACING.xxl,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  actions: {gap: SPACING.sm, marginTop: SPACING.sm},
}));
