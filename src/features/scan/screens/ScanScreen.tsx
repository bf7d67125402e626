import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Screen} from '../../../shared/components';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {createStyles} from '../../../theme';
import {CameraProblemNotice} from '../components/CameraProblemNotice';
import {ScanControls} from '../components/ScanControls';
import {ScanHeader} from '../components/ScanHeader';
import {ScanPanel} from '../components/ScanPanel';
import {ViewfinderFrame} from '../components/ViewfinderFrame';
import {useScan} from '../hooks/useScan';

/** Extends the picture behind the header and the controls, keeping it centred on the frame. */
const CAMERA_OVERSCAN = 128;

export function ScanScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {CodeScannerView} = useDependencies().views;
  const scan = useScan();
  const {camera, batch, result, typedText} = scan;
  const isAwaitingScan =
    result?.type !== 'vehicle' &&
    typedText === '' &&
    !(batch.isEnabled && batch.isFull);

  function renderGuidance() {
    return camera.problem ? (
      <CameraProblemNotice
        problem={camera.problem}
        onResolve={camera.resolveProblem}
      />
    ) : (
      <ViewfinderFrame
        hint={t(batch.isEnabled ? 'scan.hint.continuous' : 'scan.hint.single')}
      />
    );
  }

  return (
    <Screen isScrollable={false}>
      <ScanHeader />
      <View style={styles.viewfinder}>
        <View style={styles.camera}>
          {!camera.problem && (
            <CodeScannerView
              isActive={camera.isActive}
              isTorchOn={camera.isTorchOn}
              onScan={scan.handleFrame}
              onUnavailable={camera.reportUnavailable}
            />
          )}
          {!isAwaitingScan && <View style={styles.scrim} />}
        </View>
        <View style={styles.guidance}>
          {isAwaitingScan && renderGuidance()}
        </View>
      </View>
      <ScanControls scan={scan} />
      <ScanPanel scan={scan} />
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  viewfinder: {flex: 1},
  camera: {
    position: 'absolute',
    top: -CAMERA_OVERSCAN,
    bottom: -CAMERA_OVERSCAN,
    width: '100%',
    backgroundColor: colors.headerBackground,
  },
  scrim: {flex: 1, pointerEvents: 'none', backgroundColor: colors.mediaOverlay},
  guidance: {flex: 1, overflow: 'hidden', pointerEvents: 'box-none'},
}));
