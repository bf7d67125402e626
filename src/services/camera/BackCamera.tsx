import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';

interface BackCameraProps {
  output: CameraOutput;
  isActive: boolean;
  isTorchOn: boolean;
  onUnavailable(): void;
}

export function BackCamera({
  output,
  isActive,
  isTorchOn,
  onUnavailable,
}: BackCameraProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);

  // The torchMode prop passes its failures to onError, although a missing torch
  // or a superseded request leaves the camera usable.
  useEffect(() => {
    if (isRunning) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => {});
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[output]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={() => onUnavailable()}
    />
  );
}
