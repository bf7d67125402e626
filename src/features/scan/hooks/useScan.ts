import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import {
  findVehicleByCode,
  findVehicleByShortForm,
  listCodeSpellings,
} from '../../../domain/vehicleCode';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {
  selectIsFleetLoaded,
  selectVehicles,
} from '../../../store/fleet/fleet.selectors';
import {useAppSelector, useAppStore} from '../../../store/hooks';
import {createFrameFilter} from '../createFrameFilter';
import {useScanBatch} from './useScanBatch';
import {useScannerCamera} from './useScannerCamera';

/** A code that came into view later. It is only offered, so that the visible buttons keep their target. */
interface PendingScan {
  input: string;
  code: string;
}

type ScanResult =
  | {type: 'vehicle'; vehicle: Vehicle; pendingScan?: PendingScan}
  | {type: 'unmatched'; input: string};

export type Scan = ReturnType<typeof useScan>;

export function useScan() {
  const {clock, haptics} = useDependencies();
  const store = useAppStore();
  const isFleetLoaded = useAppSelector(selectIsFleetLoaded);
  const camera = useScannerCamera();
  const batch = useScanBatch();
  const [isNewScan] = useState(createFrameFilter);
  const [typedText, setTypedText] = useState('');
  const [result, setResult] = useState<ScanResult | null>(null);

  // Several frames can arrive before the render that follows the first.
  const latestResult = useRef(result);

  const showResult = useCallback((nextResult: ScanResult | null) => {
    latestResult.current = nextResult;
    setResult(nextResult);
  }, []);
  const clearResult = useCallback(() => showResult(null), [showResult]);
  useFocusEffect(useCallback(() => clearResult, [clearResult]));

  // A code scanned during the depot's first load is matched when the vehicles arrive.
  const matchLoadedFleet = useEffectEvent(() => {
    const vehicle = result?.type === 'unmatched' && findVehicle(result.input);
    if (vehicle) {
      acceptVehicle(vehicle);
    }
  });
  useEffect(() => {
    if (isFleetLoaded) {
      matchLoadedFleet();
    }
  }, [isFleetLoaded]);

  function findVehicle(input: string) {
    return findVehicleByCode(selectVehicles(store.getState()), input);
  }

  function acceptVehicle(vehicle: Vehicle) {
    setTypedText('');
    if (batch.isEnabled) {
      clearResult();
      batch.addVehicle(vehicle);
    } else {
      showResult({type: 'vehicle', vehicle});
      haptics.playFeedback('success');
      Keyboard.dismiss();
    }
  }

  function submitCode(input: string, vehicle = findVehicle(input)) {
    if (vehicle) {
      acceptVehicle(vehicle);
    } else if (input.trim() !== '') {
      showResult({type: 'unmatched', input});
      haptics.playFeedback('warning');
    }
  }

  function submitTypedText() {
    const vehicles = selectVehicles(store.getState());
    submitCode(
      typedText,
      findVehicleByCode(vehicles, typedText) ??
        findVehicleByShortForm(vehicles, typedText),
    );
  }

  function handleFrame(text: string) {
    // A neighbour's code must not replace the one that the user is typing.
    const isTyping = typedText !== '' && Keyboard.isVisible();
    if (isTyping || !isNewScan(text, clock.getTimeMs())) {
      return;
    }
    const shownResult = latestResult.current;
    if (shownResult?.type !== 'vehicle') {
      submitCode(text);
      return;
    }
    const code = findVehicle(text)?.code ?? listCodeSpellings(text)[0];
    const isOtherCode = code !== undefined && code !== shownResult.vehicle.code;
    showResult({
      ...shownResult,
      pendingScan: isOtherCode ? {input: text, code} : undefined,
    });
  }

  return {
    camera,
    batch,
    result,
    typedText,
    handleFrame,
    acceptVehicle,
    clearResult,
    submitCode,
    submitTypedText,
    changeTypedText(text: string) {
      setTypedText(text);
      clearResult();
    },
    changeMode(isContinuous: boolean) {
      batch.setIsEnabled(isContinuous);
      if (isContinuous && result?.type === 'vehicle') {
        batch.addVehicle(result.vehicle);
      }
      clearResult();
    },
  };
}
