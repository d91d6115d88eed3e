const path = require('node:path')

const { createMetroConfig } = require('../metro.shared')

const config = createMetroConfig(__dirname)

// Without this, edits in src/ would not refresh.
config.watchFolders = [path.resolve(__dirname, '..')]

module.exports = config
