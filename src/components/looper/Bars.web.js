import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { lazy, Suspense } from 'react';

// Skia's WebAssembly is 8 MB, so it loads beside the app and the button does not wait for it.
const loading = LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(() => import('./SkiaBars.js'));
const SkiaBars = lazy(() => loading);

export function Bars(props) {
  return (
    <Suspense>
      <SkiaBars {...props} />
    </Suspense>
  );
}
