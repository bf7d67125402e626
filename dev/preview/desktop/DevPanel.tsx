import type {PermissionStatus} from '../../../src/services/permissions/permissions.types';
import type {PreviewControls} from '../previewControls';
import {AccountPicker} from './AccountPicker';
import {HeadingControl} from './HeadingControl';
import {PanelSection} from './PanelSection';
import {PositionControl} from './PositionControl';
import {ScanForm} from './ScanForm';
import {SettingControl} from './SettingControl';

const PERMISSION_OPTIONS: Record<string, PermissionStatus> = {
  Allowed: 'granted',
  Ask: 'requestable',
  Denied: 'blocked',
};

const PERMISSION_SETTINGS = [
  {label: 'Bluetooth', name: 'bluetoothPermission'},
  {label: 'Location', name: 'locationPermission'},
  {label: 'Camera', name: 'cameraPermission'},
  {label: 'Notifications', name: 'notificationsPermission'},
] as const;

interface DevPanelProps {
  controls: PreviewControls;
}

export function DevPanel({controls}: DevPanelProps) {
  return (
    <>
      <PanelSection iconName="person-outline" title="Test users">
        <AccountPicker controls={controls} />
      </PanelSection>
      <PanelSection iconName="wifi-outline" title="Connections">
        <SettingControl
          controls={controls}
          name="network"
          label="Network"
          options={{Online: 'online', 'No data': 'stalled', Offline: 'offline'}}
        />
        <SettingControl
          controls={controls}
          name="radioStatus"
          label="Bluetooth"
          options={{On: 'on', Off: 'off', None: 'unsupported'}}
        />
        <SettingControl
          controls={controls}
          name="areVehiclesInRange"
          label="Vehicle range"
          options={{Nearby: true, 'Too far': false}}
        />
        <SettingControl
          controls={controls}
          name="areVehiclesMoving"
          label="Vehicle motion"
          options={{Parked: false, Moving: true}}
        />
      </PanelSection>
      <PanelSection iconName="shield-checkmark-outline" title="Permissions">
        {PERMISSION_SETTINGS.map(setting => (
          <SettingControl
            key={setting.name}
            {...setting}
            controls={controls}
            options={PERMISSION_OPTIONS}
          />
        ))}
      </PanelSection>
      <PanelSection iconName="navigate-outline" title="Position">
        <SettingControl
          controls={controls}
          name="locationStatus"
          label="GPS"
          options={{On: 'available', 'No fix': 'searching', Off: 'servicesOff'}}
        />
        <PositionControl controls={controls} />
        <HeadingControl controls={controls} />
      </PanelSection>
      <PanelSection iconName="qr-code-outline" title="Scanner">
        <ScanForm onScan={controls.scanCode} />
      </PanelSection>
    </>
  );
}
