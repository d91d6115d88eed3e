const { getDefaultConfig } = require('expo/metro-config')

/** What the release and development projects have in common. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)

  // The address is written into cached output, so a build would otherwise keep an earlier one.
  config.cacheVersion += process.env.EXPO_PUBLIC_BACKUP_URL ?? ''

  // CanvasKit, for the chart in a browser.
  config.resolver.assetExts.push('wasm')

  // A module runs when it is first used rather than at start-up, on phones too.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  })

  // Browsers compile a function in brackets while it downloads, off the main thread.
  config.transformer.minifierConfig.output.wrap_func_args = true

  return config
}

module.exports = { createMetroConfig }
