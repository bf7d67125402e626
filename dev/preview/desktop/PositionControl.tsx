import {Glyph} from '../Glyph';
import type {PreviewControls} from '../previewControls';

const STEP_METERS = 50;
const METERS_PER_LATITUDE_DEGREE = 111_195;
const STEP_DEGREES = STEP_METERS / METERS_PER_LATITUDE_DEGREE;

const DIRECTIONS = [
  {name: 'west', iconName: 'arrow-back', latSign: 0, lngSign: -1},
  {name: 'north', iconName: 'arrow-up', latSign: 1, lngSign: 0},
  {name: 'south', iconName: 'arrow-down', latSign: -1, lngSign: 0},
  {name: 'east', iconName: 'arrow-forward', latSign: 0, lngSign: 1},
] as const;

interface PositionControlProps {
  controls: PreviewControls;
}

export function PositionControl({controls}: PositionControlProps) {
  function moveUser(latSign: number, lngSign: number) {
    const {lat, lng} = controls.settings.position.get();
    const lngStepDegrees = STEP_DEGREES / Math.cos((lat * Math.PI) / 180);
    controls.setDevice({
      position: {
        lat: lat + latSign * STEP_DEGREES,
        lng: lng + lngSign * lngStepDegrees,
      },
    });
  }

  return (
    <div className="panel-row">
      Move {STEP_METERS} m
      <div className="actions">
        {DIRECTIONS.map(({name, iconName, latSign, lngSign}) => (
          <button
            key={name}
            aria-label={`Move ${name}`}
            onClick={() => moveUser(latSign, lngSign)}
          >
            <Glyph name={iconName} />
          </button>
        ))}
        <button
          onClick={() =>
            controls.setDevice({position: controls.initialPosition})
          }
        >
          Reset
        </button>
      </div>
    </div>
  );
}
