import { lazy, Suspense } from 'react';

// Skia's WebAssembly is 8 MB, so it loads after the first screen and the button does not wait for it.
const SkiaBars = lazy(async () => {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  return import('./SkiaBars.js');
});

export function Bars(props) {
  return (
    <Suspense>
      <SkiaBars {...props} />
    </Suspense>
  );
}
