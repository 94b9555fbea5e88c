import '@expo/metro-runtime';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createBrowserFeedbackServices } from './createBrowserFeedbackServices';
import { createBrowserPackServices } from './createBrowserPackServices';
import { DevControls } from './DevControls';
import { installPageStyles } from './installPageStyles';

const parameters = new URLSearchParams(window.location.search);
const services = { ...createBrowserPackServices(), ...createBrowserFeedbackServices() };
const routeJson = parameters.get('route');

/** In a browser, the safe-area provider measures only when its probe element ends a transition. */
function remeasureSafeArea(): void {
  for (const element of document.body.children) {
    element.dispatchEvent(new Event('webkitTransitionEnd'));
  }
}

async function startPreview(): Promise<void> {
  await installPageStyles(Number(parameters.get('fontScale') ?? 1));
  window.addEventListener('resize', remeasureSafeArea);
  createRoot(document.getElementById('root')!).render(
    <>
      <App
        services={services}
        languageCode={parameters.get('lang') ?? 'ko'}
        initialRoute={routeJson ? JSON.parse(routeJson) : undefined}
      />
      {parameters.get('controls') !== 'off' && <DevControls />}
    </>,
  );
}

void startPreview();
