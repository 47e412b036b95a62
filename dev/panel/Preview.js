import { useState } from 'react';
import { AdministratorCard } from './AdministratorCard.js';
import { Icon } from './controls.js';
import { PermissionsCard, PhoneCard } from './phoneCards.js';
import { ReceivedCard } from './ReceivedCard.js';
import { useDeviceSetting } from './useDeviceSetting.js';
import { useOffice } from './useOffice.js';

function Phone() {
  const isAirplaneMode = useDeviceSetting('isAirplaneMode').value;
  // A frame's `color-scheme` becomes `prefers-color-scheme` inside it.
  const colorScheme = useDeviceSetting('colorScheme').value;

  return (
    <main className="phone">
      <iframe title="Doorstep" src="/app" style={{ colorScheme }} />
      <div className="status-bar">
        <b>{isAirplaneMode ? 'Airplane mode' : '4G'}</b>
        <Icon name={isAirplaneMode ? 'airplane' : 'cellular'} />
        <Icon name="battery-full" />
      </div>
    </main>
  );
}

export function Preview() {
  const [launchCount, setLaunchCount] = useState(0);
  const office = useOffice();

  return (
    <>
      <Phone key={launchCount} />
      <aside className="panel">
        <div className="column">
          <PhoneCard onRestart={() => setLaunchCount(launchCount + 1)} />
          <PermissionsCard />
        </div>
        <div className="column">
          <AdministratorCard office={office} />
          {office.overview && <ReceivedCard overview={office.overview} />}
        </div>
      </aside>
    </>
  );
}
