import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { AndroidConfig } from 'expo/config-plugins'

const { Manifest, Properties } = AndroidConfig

const UP_TO_ANDROID_11 = { 'android:maxSdkVersion': '30' }
const REMOVED = { 'tools:node': 'remove' }

/** The whole list, so that a permission which a plugin slips in fails the check. */
const PERMISSIONS = {
  ACCESS_COARSE_LOCATION: UP_TO_ANDROID_11,
  ACCESS_FINE_LOCATION: UP_TO_ANDROID_11,
  BLUETOOTH: {},
  BLUETOOTH_ADMIN: {},
  BLUETOOTH_CONNECT: {},
  BLUETOOTH_SCAN: {
    'android:usesPermissionFlags': 'neverForLocation',
    'tools:targetApi': '31',
  },
  INTERNET: {},
  VIBRATE: {},
  'health.WRITE_BODY_FAT': {},
  'health.WRITE_WEIGHT': {},
  READ_EXTERNAL_STORAGE: REMOVED,
  SYSTEM_ALERT_WINDOW: REMOVED,
  USE_BIOMETRIC: REMOVED,
  USE_FINGERPRINT: REMOVED,
  WRITE_EXTERNAL_STORAGE: REMOVED,
}

const GRADLE_PROPERTIES = {
  'android.minSdkVersion': '26',
  AsyncStorage_db_size_in_MB: '256',
  hermesEnabled: 'true',
}

function checkPermissions({
  manifest,
}: AndroidConfig.Manifest.AndroidManifest): void {
  const declared = [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map(({ $: { 'android:name': name, ...attributes } }) => [
    name.replace('android.permission.', ''),
    attributes,
  ])
  assert.deepEqual(Object.fromEntries(declared), PERMISSIONS)
}

function checkApplication(
  manifest: AndroidConfig.Manifest.AndroidManifest,
): void {
  const application = Manifest.getMainApplicationOrThrow(manifest)
  assert.equal(application.$['android:allowBackup'], 'false')
  // From Android 12, only these rules keep the records out of a phone-to-phone transfer.
  assert.equal(
    application.$['android:dataExtractionRules'],
    '@xml/secure_store_data_extraction_rules',
  )

  const actions = [
    ...(application.activity ?? []),
    ...(application['activity-alias'] ?? []),
  ]
    .flatMap((activity) => activity['intent-filter'] ?? [])
    .flatMap((filter) => filter.action ?? [])
    .map((action) => action.$['android:name'])
  // Without these, Health Connect grants nothing and shows no dialog.
  for (const action of [
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ]) {
    assert.ok(actions.includes(action), `No activity answers ${action}`)
  }
}

function checkGradleProperties(text: string): void {
  const properties = new Map(
    Properties.parsePropertiesFile(text)
      .filter((item) => item.type === 'property')
      .map(({ key, value }) => [key, value]),
  )
  for (const [key, value] of Object.entries(GRADLE_PROPERTIES)) {
    assert.equal(properties.get(key), value, `${key} should be ${value}`)
  }
}

export async function checkAndroidProject(project: string): Promise<void> {
  const manifest = await Manifest.readAndroidManifestAsync(
    path.join(project, 'app/src/main/AndroidManifest.xml'),
  )
  checkPermissions(manifest)
  checkApplication(manifest)
  checkGradleProperties(
    readFileSync(path.join(project, 'gradle.properties'), 'utf8'),
  )
}
