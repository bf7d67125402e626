import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {SECOND_MS} from '../domain/time';
import {repeatWithDelay} from '../services/clock/repeatWithDelay';
import {useDependencies} from '../shared/hooks/useDependencies';
import {selectServerOffsetMs} from './connection/serverClock.slice';
import {useAppSelector} from './hooks';

const UPDATE_INTERVAL_MS = 30 * SECOND_MS;

/** Returns the current server time, updated while the screen is focused. */
export function useServerTime(): number {
  const {clock} = useDependencies();
  const offsetMs = useAppSelector(selectServerOffsetMs);
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs() + offsetMs);

  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setTimeMs(clock.getTimeMs() + offsetMs);
      updateTime();
      return repeatWithDelay(clock, UPDATE_INTERVAL_MS, updateTime);
    }, [clock, offsetMs]),
  );
  return timeMs;
}
