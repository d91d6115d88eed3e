import { WithSkiaWeb } from '@shopify/react-native-skia/lib/module/web'
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm'
import { Asset } from 'expo-asset'
import type { ComponentProps, ReactNode } from 'react'

import { Loading } from '@/components/common/Loading'

import type { TrendChartProps } from './chartProps'

// A browser must have CanvasKit before any Skia code runs. It is 8 MB, so it loads only here.
const SKIA: Pick<
  ComponentProps<typeof WithSkiaWeb<TrendChartProps>>,
  'opts' | 'getComponent'
> = {
  opts: {
    locateFile: () => Asset.fromModule(canvasKit).uri,
  },
  getComponent: () => import('./SkiaChart'),
}

export function TrendChart(props: TrendChartProps): ReactNode {
  return <WithSkiaWeb {...SKIA} fallback={<Loading />} componentProps={props} />
}
