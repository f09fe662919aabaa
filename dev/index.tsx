import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { connectDevServer } from './connectDevServer';
import { loadSamples } from './samples/loadSamples';
import { loadSeeds } from './samples/loadSeeds';
import { applySimulations } from './services/applySimulations';
import { createPreviewServices } from './services/createPreviewServices';
import { acquireTabLock } from './shell/acquireTabLock';
import { needsDeviceFrame, showDeviceFrame } from './shell/deviceFrame';
import { scrollRowsByWheel } from './shell/scrollRowsByWheel';
import { showNote } from './shell/showNote';

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  await acquireTabLock();

  const services = createPreviewServices();
  if (__DEV__) await connectDevServer(services);
  if (parameters.get('samples') === '1') await loadSamples(services);
  const seedList = parameters.get('seed');
  if (seedList) await loadSeeds(services, seedList);

  const simulationNames = parameters.getAll('simulate').flatMap((value) => value.split(','));
  const simulatedServices = applySimulations(services, simulationNames);
  registerRootComponent(() => <App services={simulatedServices} />);
}

if (needsDeviceFrame()) {
  showDeviceFrame();
} else {
  scrollRowsByWheel();
  startPreview().catch((error: unknown) => {
    showNote('The preview could not start', String(error));
    throw error;
  });
}
