// Loaded as one: in a browser, code that two lazy files share is fetched at start-up.
export { ToolsScreen } from './ToolsScreen'
export { TrendsScreen } from './TrendsScreen'
