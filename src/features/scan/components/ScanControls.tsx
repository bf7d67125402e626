import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Button,
  IconButton,
  Touchable,
} from '../../../shared/components';
import {createStyles, RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../../../theme';
import type {Scan} from '../hooks/useScan';

interface ScanControlsProps {
  scan: Scan;
}

interface ModeSwitchProps {
  isContinuous: boolean;
  onChange(isContinuous: boolean): void;
}

function ModeSwitch({isContinuous, onChange}: ModeSwitchProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('scan.mode.label')}
      style={styles.modes}
    >
      {[false, true].map(value => {
        const isSelected = value === isContinuous;
        const label = t(value ? 'scan.mode.continuous' : 'scan.mode.single');
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => onChange(value)}
            style={styles.mode}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onAccent' : 'onMedia'}
                numberOfLines={1}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The controls at the bottom of the viewfinder. */
export function ScanControls({scan}: ScanControlsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {camera, result} = scan;

  function renderMainControl() {
    if (result?.type !== 'vehicle') {
      return (
        <ModeSwitch
          isContinuous={scan.batch.isEnabled}
          onChange={scan.changeMode}
        />
      );
    }
    const {nextVehicle} = result;
    return (
      <>
        <Button
          label={t('scan.scanAnother')}
          icon="scan"
          variant="onMedia"
          size="compact"
          onPress={scan.clearResult}
          style={styles.button}
        />
        {nextVehicle && (
          <Button
            label={t('scan.show', {code: nextVehicle.code})}
            variant="accent"
            size="compact"
            onPress={() => scan.acceptVehicle(nextVehicle)}
            style={styles.button}
          />
        )}
      </>
    );
  }

  return (
    <View style={styles.row}>
      {renderMainControl()}
      {!camera.problem && (
        <IconButton
          icon={camera.isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={camera.isTorchOn ? 'accent' : 'onMedia'}
          accessibilityLabel={t(
            camera.isTorchOn ? 'scan.torchOff' : 'scan.torchOn',
          )}
          onPress={camera.toggleTorch}
          style={styles.torch}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  modes: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADIUS.round,
    backgroundColor: colors.mediaOverlay,
  },
  mode: {flex: 1, height: TOUCH_TARGET_SIZE, padding: SPACING.xs},
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  selected: {backgroundColor: colors.accent},
  button: {flex: 1, borderRadius: RADIUS.round},
  torch: {borderRadius: RADIUS.round},
}));
