import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'

import { deviceSecrets } from '../deviceSecrets'

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}))

const options = { keychainAccessible: 'this device only' }

test('saves the token for this device only', async () => {
  await deviceSecrets.saveToken('abc')
  expect(setItemAsync.mock.calls).toEqual([['backup.token', 'abc', options]])
})

test.each(['abc', null])('reads %p back', async (token) => {
  getItemAsync.mockResolvedValue(token)
  expect(await deviceSecrets.readToken()).toBe(token)
  expect(getItemAsync).toHaveBeenLastCalledWith('backup.token', options)
})

test('clears the same item', async () => {
  await deviceSecrets.clearToken()
  expect(deleteItemAsync.mock.calls).toEqual([['backup.token', options]])
})
