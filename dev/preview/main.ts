import {createRoot} from 'react-dom/client';

const MIN_FRAMED_WINDOW_WIDTH = 760;

/** A wide window shows phone frames, whose iframes load this page at a phone's width. */
async function startPreview(container: HTMLElement) {
  const root = createRoot(container);
  if (window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
    const {renderWorkbench} = await import('./frame/Workbench');
    renderWorkbench(root);
  } else {
    const {renderDevice} = await import('./device/renderDevice');
    await renderDevice(root);
  }
}

void startPreview(document.getElementById('root') as HTMLElement);
