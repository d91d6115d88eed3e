import path from 'node:path'

import type { ExpoConfig } from 'expo/config'

import { expo } from '../app.json'

// The same slug and scheme as the release, so that its development build opens this project.
const { name, slug, scheme, version } = expo

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle: 'automatic',
  web: { favicon: path.join(__dirname, '..', expo.web.favicon) },
}

export default config
