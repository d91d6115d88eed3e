import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'
import { trigger } from 'react-native-haptic-feedback'

import { createHttpBackupApi } from '@/lib/backup/httpBackupApi'
import { readBackupUrl } from '@/lib/buildSettings'
import { deviceFiles } from '@/lib/files/deviceFiles'
import { platformHealthSink } from '@/lib/healthSink/platformHealthSink'
import { createPlatformRadio } from '@/lib/scale/platformRadio'
import { deviceSecrets } from '@/lib/secrets/deviceSecrets'
import type { Services } from '@/types/services'

/** The real services of the platform that the app is running on. */
export function createDeviceServices(backupUrl = readBackupUrl()): Services {
  return {
    keyValue: AsyncStorage,
    secrets: deviceSecrets,
    files: deviceFiles,
    newId: () => randomUUID(),
    hapticTick: () => trigger('impactMedium'),
    radio: createPlatformRadio(),
    healthSink: platformHealthSink,
    backupApi: backupUrl ? createHttpBackupApi(backupUrl) : undefined,
  }
}
