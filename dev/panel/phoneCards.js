import { sendPanelCommand } from '../browser/panelCommands.js';
import { Card, Row, SelectRow, SwitchRow } from './controls.js';
import { useDeviceSetting } from './useDeviceSetting.js';

const STORAGE_CHOICES = [
  [12000, '12 GB'],
  [150, '150 MB (low)'],
  [30, '30 MB (full)'],
];
const MEDIA_CHOICES = [
  ['normal', 'Normal'],
  ['slow', 'Slow'],
  ['failing', 'Failing'],
];
const SCHEME_CHOICES = [
  ['light dark', 'Automatic'],
  ['light', 'Light'],
  ['dark', 'Dark'],
];
const FONT_SCALE_CHOICES = [1, 1.3, 2].map(scale => [scale, `${scale * 100}%`]);
const PERMISSION_CHOICES = [
  ['notAsked', 'Not asked'],
  ['allowed', 'Allowed'],
  ['denied', 'Denied'],
  ['blocked', 'Blocked'],
];
const LOCATION_CHOICES = [
  ...PERMISSION_CHOICES,
  ['approximate', 'Approximate'],
  ['switchedOff', 'Switched off'],
];

function SettingSwitch({ name, ...props }) {
  return <SwitchRow {...props} {...useDeviceSetting(name)} />;
}

function SettingSelect({ name, ...props }) {
  return <SelectRow {...props} {...useDeviceSetting(name)} />;
}

async function erasePhone() {
  // eslint-disable-next-line no-alert
  if (window.confirm('Erase the session, drafts and unsent interviews?')) {
    await fetch('/erase-phone', { method: 'POST' });
    window.location.reload();
  }
}

export function PhoneCard({ onRestart }) {
  return (
    <Card icon="phone-portrait-outline" title="Phone">
      <SettingSwitch name="isAirplaneMode" label="Airplane mode" />
      <SettingSwitch name="hasGpsFix" label="GPS signal" />
      <SettingSelect
        name="freeMegabytes"
        label="Free storage"
        choices={STORAGE_CHOICES}
      />
      <SettingSelect
        name="mediaMode"
        label="Media uploads"
        choices={MEDIA_CHOICES}
      />
      <SettingSelect
        name="colorScheme"
        label="Appearance"
        choices={SCHEME_CHOICES}
      />
      <SettingSelect
        name="fontScale"
        label="Text size"
        choices={FONT_SCALE_CHOICES}
      />
      <Row label="Background run" hint="As the system starts one">
        <button onClick={() => sendPanelCommand('runBackgroundTask')}>
          Run now
        </button>
      </Row>
      <Row label="App">
        <button onClick={onRestart}>Restart</button>
        <button onClick={erasePhone}>Erase</button>
      </Row>
    </Card>
  );
}

export function PermissionsCard() {
  return (
    <Card icon="shield-checkmark-outline" title="Permissions">
      <SettingSelect
        name="locationPermission"
        label="Location"
        choices={LOCATION_CHOICES}
      />
      <SettingSelect
        name="notificationsPermission"
        label="Notifications"
        choices={PERMISSION_CHOICES}
      />
      <SettingSelect
        name="cameraPermission"
        label="Camera"
        choices={PERMISSION_CHOICES}
      />
    </Card>
  );
}
