import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import plist from '@expo/plist'

import { ROOT } from './expoCli'

const USAGE_TEXTS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
]
// The development client adds this one, and takes it out of a release build.
const DEVELOPMENT_ONLY = 'NSLocalNetworkUsageDescription'

const REASONED_APIS = [
  'DiskSpace',
  'FileTimestamp',
  'SystemBootTime',
  'UserDefaults',
]
const BACKED_UP_DATA = ['EmailAddress', 'Fitness', 'Health', 'Name', 'UserID']

const PATCHED_SOURCE =
  'node_modules/react-native-health/RCTAppleHealthKit/RCTAppleHealthKit.m'

type Plist = Record<string, unknown>

function checkInfo(info: Plist): void {
  const usageTexts = Object.keys(info).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_ONLY,
  )
  assert.deepEqual(usageTexts.sort(), USAGE_TEXTS)
  // A library's default text starts "Allow".
  for (const key of USAGE_TEXTS) assert.match(String(info[key]), /^Kinweigh /)
  assert.equal(info.UIBackgroundModes, undefined)
}

function checkPrivacy(privacy: Plist): void {
  const listed = (field: string, prefix: string): string[] =>
    (privacy[`${field}s`] as Plist[])
      .map((entry) => String(entry[field]).replace(prefix, ''))
      .sort()

  assert.equal(privacy.NSPrivacyTracking, false)
  assert.deepEqual(
    listed('NSPrivacyAccessedAPIType', 'NSPrivacyAccessedAPICategory'),
    REASONED_APIS,
  )
  assert.deepEqual(
    listed('NSPrivacyCollectedDataType', 'NSPrivacyCollectedDataType'),
    BACKED_UP_DATA,
  )
}

export function checkIosProject(project: string): void {
  const read = (name: string): Plist => ({
    ...plist.parse(readFileSync(path.join(project, 'Kinweigh', name), 'utf8')),
  })

  checkInfo(read('Info.plist'))
  checkPrivacy(read('PrivacyInfo.xcprivacy'))
  assert.deepEqual(read('Kinweigh.entitlements'), {
    'com.apple.developer.healthkit': true,
    'com.apple.developer.healthkit.access': [],
  })
  assert.ok(
    !readFileSync(path.join(ROOT, PATCHED_SOURCE), 'utf8').includes(
      'setBridge:',
    ),
    'react-native-health is not patched, and will not compile: run `npx patch-package`',
  )
}
