import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { consumeQuery } from './browser/consumeQuery';

const MIN_FRAMED_WIDTH_PX = 600;

// The imports are dynamic so that the panel's window does not evaluate the app.
async function createRootElement(): Promise<ReactElement> {
  const query = consumeQuery();
  if (
    query.get('frame') !== 'off' &&
    window.innerWidth >= MIN_FRAMED_WIDTH_PX
  ) {
    const { FramedPreview } = await import('./panel/FramedPreview');
    query.set('frame', 'off');
    return <FramedPreview appUrl={`?${query}`} />;
  }
  const [{ App }, { startDevice }] = await Promise.all([
    import('../src/App'),
    import('./browser/startDevice'),
  ]);
  return <App services={await startDevice(query)} />;
}

const root = createRoot(document.getElementById('root')!);

createRootElement().then(
  element => root.render(element),
  (error: unknown) => {
    console.error(error);
    root.render(<p role="alert">{String(error)}</p>);
  },
);
