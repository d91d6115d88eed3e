const { getDefaultConfig } = require('expo/metro-config')

/** What the release and development projects have in common. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)

  // CanvasKit, for the chart in a browser.
  config.resolver.assetExts.push('wasm')

  // A module runs when it is first used rather than at start-up, on phones too.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  })

  return config
}

module.exports = { createMetroConfig }
