export { SkiaChart as TrendChart } from './SkiaChart'
