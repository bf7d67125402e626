import {SvgXml} from 'react-native-svg';
import {VEHICLE_DRAWINGS} from '../../../assets/drawings/vehicleDrawings';
import type {VehicleType} from '../../../domain/vehicleTypes';

const ASPECT_RATIO = 320 / 180;

interface VehicleDrawingProps {
  type: VehicleType;
  width: number;
}

export function VehicleDrawing({type, width}: VehicleDrawingProps) {
  return (
    <SvgXml
      xml={VEHICLE_DRAWINGS[type]}
      width={width}
      height={width / ASPECT_RATIO}
    />
  );
}
