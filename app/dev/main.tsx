import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createPreviewServices } from './createPreviewServices';
import { PreviewPage } from './PreviewPage';

const MIN_WIDE_WINDOW_WIDTH = 800;

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');

// On a wide window this page frames a second copy of itself, which has the `frameless` parameter.
const isFrameless =
  new URLSearchParams(location.search).has('frameless') || innerWidth < MIN_WIDE_WINDOW_WIDTH;

createRoot(rootElement).render(
  isFrameless ? <App services={createPreviewServices()} /> : <PreviewPage />,
);
