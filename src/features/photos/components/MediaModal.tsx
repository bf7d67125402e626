import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StatusBar, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../shared/components';
import {ToastHost} from '../../../shared/toast/ToastHost';
import {createStyles, SPACING, TOUCH_TARGET_SIZE} from '../../../theme';
import {MediaBadge} from './MediaBadge';

interface MediaModalProps {
  title: string;
  headerAction?: ReactNode;
  footer: ReactNode;
  onClose(): void;
  /** Fills the screen behind the controls. */
  children: ReactNode;
}

export function MediaModal({
  title,
  headerAction,
  footer,
  onClose,
  children,
}: MediaModalProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      animationType="fade"
      navigationBarTranslucent
      statusBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.modal}>
        <View style={StyleSheet.absoluteFill}>{children}</View>
        <View style={[styles.header, {marginTop: insets.top}]}>
          <IconButton
            icon="close"
            variant="onMedia"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
          <MediaBadge label={title} />
          <View style={styles.headerAction}>{headerAction}</View>
        </View>
        <ToastHost />
        <View style={[styles.footer, {marginBottom: insets.bottom}]}>
          {footer}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(colors => ({
  modal: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.mediaBackground,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 'auto',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  headerAction: {width: TOUCH_TARGET_SIZE},
  footer: {gap: SPACING.md, padding: SPACING.lg, pointerEvents: 'box-none'},
}));
