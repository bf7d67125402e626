import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import type {LocationUpdate} from '../../services/location/location.types';
import {useAppDispatch} from '../hooks';
import {useFocusedSelector} from '../useFocusedSelector';
import {
  locationSubscribed,
  locationUnsubscribed,
  selectLocation,
} from './location.slice';

/** Runs GPS while the screen is focused. It never prompts for the permission. */
export function useLocation(): LocationUpdate {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(locationSubscribed());
      return () => dispatch(locationUnsubscribed());
    }, [dispatch]),
  );
  return useFocusedSelector(selectLocation);
}
