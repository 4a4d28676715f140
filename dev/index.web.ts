// Entry point of the browser preview.
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';

import './preview/phone.css';

async function loadPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  // Skia binds to CanvasKit when it is first evaluated. `require` defers that without splitting the bundle.
  const { startPreview } = require('./preview/startPreview') as typeof import('./preview/startPreview');
  await startPreview();
}

void loadPreview();
