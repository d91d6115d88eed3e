// Loaded as one, since they share the search.
export { ScaleHelpScreen } from './ScaleHelpScreen'
export { ScaleSetupScreen } from './ScaleSetupScreen'
export { ScaleSlotScreen } from './ScaleSlotScreen'
