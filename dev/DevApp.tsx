import { useEffect, useState, type ReactElement } from 'react';

import { App } from '../src/App';
import { createDevServices, type DevServices } from './createDevServices';
import { seedDemoClass } from './demoClass';
import { readDevOptions } from './devOptions';
import { SimulatedListenerOverlay } from './listener/SimulatedListenerOverlay';

async function prepareDevServices(): Promise<DevServices> {
  const options = await readDevOptions();
  const devServices = createDevServices(options);
  if (options.demo) await seedDemoClass(devServices.services.keyValueStore);
  return devServices;
}

export function DevApp(): ReactElement | null {
  const [devServices, setDevServices] = useState<DevServices | null>(null);
  useEffect(() => void prepareDevServices().then(setDevServices), []);
  if (!devServices) return null;

  const { services, simulatedListener } = devServices;
  return (
    <>
      <App services={services} />
      {simulatedListener && <SimulatedListenerOverlay listener={simulatedListener} />}
    </>
  );
}
