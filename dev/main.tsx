import {createRoot} from 'react-dom/client';
import {App, startApp} from '../src/app';
import {openBrowserDevice} from './device';
import {DevicePanel} from './panel/DevicePanel';

async function main() {
  const samples = new URLSearchParams(location.search).get('samples');
  if (samples !== null) {
    const {loadSamples} = await import('./samples/loadSamples');
    await loadSamples(Number(samples));
    // Or a reload would undo whatever was done to them.
    history.replaceState(null, '', location.pathname);
  }
  const device = await openBrowserDevice();
  createRoot(document.getElementById('phone')!).render(<App app={startApp(device)} />);
  createRoot(document.getElementById('panel')!).render(<DevicePanel />);
}

void main();
