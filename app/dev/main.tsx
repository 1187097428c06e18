import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createPreviewServices } from './createPreviewServices';
import { createFixtureServices } from './fixtures/createFixtureServices';
import { PreviewPage } from './PreviewPage';
import { simulateFontScale } from './simulateFontScale';

const MIN_WIDE_WINDOW_WIDTH = 800;

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');

const parameters = new URLSearchParams(location.search);

// On a wide window this page frames a second copy of itself, which has the `frameless` parameter.
if (parameters.has('frameless') || innerWidth < MIN_WIDE_WINDOW_WIDTH) {
  const fontScale = Number(parameters.get('fontScale'));
  if (fontScale > 1) simulateFontScale(fontScale);
  const fixtureName = parameters.get('fixture');
  const services = fixtureName ? createFixtureServices(fixtureName) : createPreviewServices();
  createRoot(rootElement).render(<App services={services} />);
} else {
  createRoot(rootElement).render(<PreviewPage />);
}
