import { lazy, Suspense } from 'react';

async function loadBars() {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  return import('./SkiaBars.js');
}

// Skia's WebAssembly is 8 MB. The button does not wait for it, and a lost connection costs only the bars.
const SkiaBars = lazy(() => loadBars().catch(() => ({ default: () => null })));

export function Bars(props) {
  return (
    <Suspense>
      <SkiaBars {...props} />
    </Suspense>
  );
}
