import { getDocumentAsync } from 'expo-document-picker'

import type { Files } from './types'

// A browser does not say when a download has finished with its address.
const downloadUrls: string[] = []

export const deviceFiles: Files = {
  async share({ name, mimeType, content }) {
    const blob = new Blob([content as BlobPart], { type: mimeType })
    const link = document.createElement('a')
    link.href = URL.createObjectURL(blob)
    link.download = name
    downloadUrls.push(link.href)
    link.click()
  },

  async pick() {
    // With base64 on, the library would read the whole file before its size is known.
    const { assets } = await getDocumentAsync({ base64: false })
    const file = assets?.[0]?.file
    if (!file) return null
    return {
      name: file.name,
      sizeBytes: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
    }
  },

  async clearLeftovers() {
    for (const url of downloadUrls.splice(0)) URL.revokeObjectURL(url)
  },
}
