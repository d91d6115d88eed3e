export { default as TrendChart } from './SkiaChart'
