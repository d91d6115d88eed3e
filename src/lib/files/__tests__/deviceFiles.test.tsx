import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { deviceFiles } from '../deviceFiles'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const csv = { name: 'weigh-ins.csv', mimeType: 'text/csv', content: 'Zoë,70' }

function cached(folderName, name, content) {
  const folder = new Directory(Paths.cache, folderName)
  folder.create({ idempotent: true })
  const file = new File(folder, name)
  file.write(content)
  return file
}

test('shares a file: address in the cache, with its type', async () => {
  await deviceFiles.share(csv)
  const file = new File(Paths.cache, 'Shared', 'weigh-ins.csv')
  expect(file.uri).toMatch(/^file:/)
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, {
    mimeType: 'text/csv',
  })
  expect(await file.text()).toBe('Zoë,70')
})

test('a second share under the same name replaces the first, byte for byte', async () => {
  const backup = { name: 'backup.gz', mimeType: 'application/gzip' }
  await deviceFiles.share({ ...backup, content: Uint8Array.of(1, 2, 3, 4) })
  await deviceFiles.share({ ...backup, content: Uint8Array.of(0x1f, 0x8b) })
  const [uri] = shareAsync.mock.lastCall
  expect([...(await new File(uri).bytes())]).toEqual([0x1f, 0x8b])
})

test('picks any type, and measures the copy when the provider gives no size', async () => {
  const { uri } = cached('DocumentPicker', '5f1c.csv', 'abc')
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'history.csv', size: null }],
  })
  const picked = await deviceFiles.pick()
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: true,
  })
  expect(picked).toMatchObject({ name: 'history.csv', sizeBytes: 3 })
  expect([...(await picked.read())]).toEqual([97, 98, 99])
})

test('a cancelled pick is null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })
  expect(await deviceFiles.pick()).toBeNull()
})

test('clears shared and picked copies, and leaves the rest of the cache', async () => {
  await deviceFiles.share(csv)
  const shared = new File(shareAsync.mock.lastCall[0])
  const picked = cached('DocumentPicker', '5f1c.csv', 'abc')
  const font = cached('Fonts', 'lato.ttf', 'abc')
  await deviceFiles.clearLeftovers()
  expect([shared.exists, picked.exists, font.exists]).toEqual([
    false,
    false,
    true,
  ])
  await expect(deviceFiles.clearLeftovers()).resolves.toBeUndefined()
})
