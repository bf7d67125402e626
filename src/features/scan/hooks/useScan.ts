import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {Keyboard} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import {
  findVehicleByCode,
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

  const clearResult = useCallback(() => setResult(null), []);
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
      setResult({type: 'vehicle', vehicle});
      haptics.playFeedback('success');
      Keyboard.dismiss();
    }
  }

  function submitCode(input: string) {
    const vehicle = findVehicle(input);
    if (vehicle) {
      acceptVehicle(vehicle);
    } else if (input.trim() !== '') {
      setResult({type: 'unmatched', input});
      haptics.playFeedback('warning');
    }
  }

  function handleFrame(text: string) {
    if (!isNewScan(text, clock.getTimeMs())) {
      return;
    }
    if (result?.type !== 'vehicle') {
      submitCode(text);
      return;
    }
    const code = findVehicle(text)?.code ?? listCodeSpellings(text)[0];
    const isOtherCode = code !== undefined && code !== result.vehicle.code;
    setResult({
      ...result,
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
    submitTypedText: () => submitCode(typedText),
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
