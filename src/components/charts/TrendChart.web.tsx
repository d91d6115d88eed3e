import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm'
import { Asset } from 'expo-asset'

import { lazyExport } from '@/components/common/lazyExport'

/** A browser must have CanvasKit before any Skia code runs. It is 8 MB, so it loads only here. */
export const TrendChart = lazyExport(
  'SkiaChart',
  async (): Promise<typeof import('./SkiaChart')> => {
    await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKit).uri })
    // With `import()` it would share Reanimated with the lists, and Expo fetches shared code at start-up.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    return require('./SkiaChart')
  },
)
