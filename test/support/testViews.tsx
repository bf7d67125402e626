import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {Pressable, View} from 'react-native';
import type {FakeDevice} from '../../dev/fakes/createFakeDevice';
import type {NativeViews} from '../../src/services/dependencies.types';
import {addSourcePhoto} from './testPhotos';

/** Shows exactly the region it is asked for. Fire `move` with a region to pan it. */
function MapView({ref, initialRegion, geofence, onRegionChange, children}) {
  const [region, setRegion] = useState(initialRegion);
  const reportRegion = useEffectEvent(onRegionChange);
  useImperativeHandle(ref, () => ({animateToRegion: setRegion}));
  useEffect(() => {
    reportRegion(region);
  }, [region]);
  return (
    <View
      testID="map-view"
      region={region}
      geofence={geofence}
      onMove={setRegion}
    >
      {children}
    </View>
  );
}

function MapMarker({accessibilityLabel, onPress, children}) {
  return (
    <Pressable
      testID="map-marker"
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
    >
      {children}
    </Pressable>
  );
}

/** Stand-ins for the native views. Tests find them by `testID` and fire their events. */
export function createTestViews(device: FakeDevice): NativeViews {
  return {
    MapView,
    MapMarker,
    CodeScannerView: props =>
      props.isActive ? <View testID="code-scanner" {...props} /> : null,
    DateTimePicker: props => <View testID="date-time-picker" {...props} />,
    PhotoCameraView({ref, ...props}) {
      useImperativeHandle(ref, () => ({
        capturePhoto: async () => ({
          status: 'captured',
          uri: await addSourcePhoto(device, 'camera'),
        }),
      }));
      return <View testID="photo-camera" {...props} />;
    },
  };
}
