import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import {findVehicleByCode} from '../../../domain/vehicleCode';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {selectVehicles} from '../../../store/fleet/fleet.selectors';
import {useAppStore} from '../../../store/hooks';
import {createFrameFilter} from '../createFrameFilter';
import {useScanBatch} from './useScanBatch';
import {useScannerCamera} from './useScannerCamera';

type ScanResult =
  /** `nextVehicle` came into view later. It is offered, so that a button never changes its target under a finger. */
  | {type: 'vehicle'; vehicleId: string; nextVehicle?: Vehicle}
  | {type: 'unmatched'; input: string};

export type Scan = ReturnType<typeof useScan>;

export function useScan() {
  const {clock, haptics} = useDependencies();
  const store = useAppStore();
  const camera = useScannerCamera();
  const batch = useScanBatch();
  const [isNewScan] = useState(createFrameFilter);
  const [typedText, setTypedText] = useState('');
  const [result, setResult] = useState<ScanResult | null>(null);

  const clearResult = useCallback(() => setResult(null), []);
  useFocusEffect(useCallback(() => clearResult, [clearResult]));

  function findVehicle(input: string) {
    return findVehicleByCode(selectVehicles(store.getState()), input);
  }

  function acceptVehicle(vehicle: Vehicle) {
    setTypedText('');
    if (batch.isEnabled) {
      clearResult();
      batch.addVehicle(vehicle);
    } else {
      setResult({type: 'vehicle', vehicleId: vehicle.id});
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
    const nextVehicle = findVehicle(text);
    if (nextVehicle && nextVehicle.id !== result.vehicleId) {
      setResult({...result, nextVehicle});
    }
  }

  return {
    camera,
    batch,
    result,
    typedText,
    handleFrame,
    acceptVehicle,
    clearResult,
    submitTypedText: () => submitCode(typedText),
    changeTypedText(text: string) {
      setTypedText(text);
      clearResult();
    },
    changeMode(isContinuous: boolean) {
      batch.setIsEnabled(isContinuous);
      clearResult();
    },
  };
}
