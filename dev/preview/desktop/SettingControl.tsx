import type {DeviceSettings} from '../device/deviceSettings';
import type {PreviewControls} from '../previewControls';
import {useObservableValue} from '../useObservableValue';

interface SettingControlProps<Name extends keyof DeviceSettings> {
  controls: PreviewControls;
  name: Name;
  label: string;
  /** The value of each segment, by its label. */
  options: Record<string, DeviceSettings[Name]>;
}

export function SettingControl<Name extends keyof DeviceSettings>({
  controls,
  name,
  label,
  options,
}: SettingControlProps<Name>) {
  const currentValue = useObservableValue(controls.settings[name]);
  return (
    <div className="panel-row" role="group" aria-label={label}>
      {label}
      <div className="segments">
        {Object.entries(options).map(([optionLabel, value]) => (
          <button
            key={optionLabel}
            aria-pressed={value === currentValue}
            onClick={() => controls.setDevice({[name]: value})}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}
