import type {PreviewControls} from '../previewControls';
import {useObservableValue} from '../useObservableValue';

interface HeadingControlProps {
  controls: PreviewControls;
}

export function HeadingControl({controls}: HeadingControlProps) {
  const headingDegrees = useObservableValue(controls.settings.headingDegrees);
  const hasCompass = headingDegrees !== null;

  function setHeading(degrees: number | null) {
    controls.setDevice({headingDegrees: degrees});
  }

  return (
    <div className="panel-row">
      <label>
        Compass
        <input
          type="checkbox"
          checked={hasCompass}
          onChange={() => setHeading(hasCompass ? null : 0)}
        />
      </label>
      <div className="actions">
        <input
          type="range"
          aria-label="Heading"
          max={355}
          step={5}
          disabled={!hasCompass}
          value={headingDegrees ?? 0}
          onChange={event => setHeading(event.target.valueAsNumber)}
        />
        <output>{hasCompass ? `${headingDegrees}°` : 'None'}</output>
      </div>
    </div>
  );
}
