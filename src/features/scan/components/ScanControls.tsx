import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton} from '../../../shared/components';
import {createStyles, RADIUS, SPACING} from '../../../theme';
import type {Scan} from '../hooks/useScan';
import {ScanModeSwitch} from './ScanModeSwitch';

interface ScanControlsProps {
  scan: Scan;
}

/** The controls at the bottom of the viewfinder. They are opaque, to stay legible over a QR code. */
export function ScanControls({scan}: ScanControlsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {camera, result} = scan;
  const pendingScan = result?.type === 'vehicle' && result.pendingScan;

  return (
    <View style={styles.row}>
      {result?.type === 'vehicle' ? (
        <>
          {pendingScan ? (
            <Button
              label={t('scan.show', {code: pendingScan.code})}
              variant="accent"
              size="compact"
              onPress={() => scan.submitCode(pendingScan.input)}
              style={[styles.round, styles.fill]}
            />
          ) : (
            <Button
              label={t('scan.scanAnother')}
              icon="scan"
              variant="onHeader"
              size="compact"
              onPress={scan.clearResult}
              style={[styles.round, styles.opaque, styles.fill]}
            />
          )}
          <Button
            label={t('scan.mode.continuous')}
            icon="layers-outline"
            variant="onHeader"
            size="compact"
            onPress={() => scan.changeMode(true)}
            style={[styles.round, styles.opaque]}
          />
        </>
      ) : (
        <ScanModeSwitch
          isContinuous={scan.batch.isEnabled}
          onChange={scan.changeMode}
        />
      )}
      {!camera.problem && (
        <IconButton
          icon={camera.isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={camera.isTorchOn ? 'accent' : 'onHeader'}
          accessibilityLabel={t(
            camera.isTorchOn ? 'scan.torchOff' : 'scan.torchOn',
          )}
          onPress={camera.toggleTorch}
          style={[styles.round, !camera.isTorchOn && styles.opaque]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  fill: {flex: 1},
  round: {borderRadius: RADIUS.round},
  opaque: {
    borderColor: colors.headerBorder,
    backgroundColor: colors.headerBackground,
  },
}));
