import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import type { Files } from './types'

const SHARED_FOLDER = 'Shared'
// Where expo-document-picker puts its copies on both systems.
const PICKED_FOLDER = 'DocumentPicker'

export const deviceFiles: Files = {
  // The copy stays until the next launch: the receiving app may read it after the sheet closes.
  async share({ name, mimeType, content }) {
    const folder = new Directory(Paths.cache, SHARED_FOLDER)
    folder.create({ idempotent: true })
    const file = new File(folder, name)
    file.write(content)
    await shareAsync(file.uri, { mimeType })
  },

  async pick() {
    // Providers disagree on a CSV's type, and a filter would grey out valid files.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    })
    const asset = assets?.[0]
    if (!asset) return null
    const file = new File(asset.uri)
    // An Android provider may not state a size, but the copy always has one.
    return { name: asset.name, sizeBytes: file.size, read: () => file.bytes() }
  },

  async clearLeftovers() {
    for (const name of [SHARED_FOLDER, PICKED_FOLDER]) {
      const folder = new Directory(Paths.cache, name)
      if (folder.exists) folder.delete()
    }
  },
}
