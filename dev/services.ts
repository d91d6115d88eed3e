import { Platform } from 'react-native'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { createDeviceServices } from '@/app/deviceServices'
import type { HealthValue } from '@/lib/healthSink/types'
import type { DemoScale, DemoWeighIn } from '@/lib/scale/types'
import type { Services } from '@/types/services'

import { createDemoScale } from './standIns/demoScale'
import { indexedDbKeyValue } from './standIns/indexedDbKeyValue'
import { createLocalBilling, type LocalBilling } from './standIns/localBilling'
import { createMemoryBackup, type MemoryBackup } from './standIns/memoryBackup'
import {
  createMemoryHealthSink,
  type MemoryHealthSink,
} from './standIns/memoryHealthSink'
import { PlaceholderBanner } from './standIns/PlaceholderBanner'
import { createRadioScene, type RadioScene } from './standIns/radioScene'
import { createStandInRadio, type StandInRadio } from './standIns/standInRadio'

interface StandInState {
  demo: Omit<DemoWeighIn, 'weightKg'>
  signInCode: string | null
  healthValues: readonly HealthValue[]
}

/** The developer panel's handles. One is absent where the real service is in use. */
export interface StandIns {
  state: StoreApi<StandInState>
  billing: LocalBilling
  radio?: StandInRadio
  scene?: RadioScene
  healthSink?: MemoryHealthSink
  backup?: MemoryBackup
}

/** The device's own services wherever it has them, and stand-ins for the rest. */
export function createDevServices(): {
  services: Services
  standIns: StandIns
} {
  // `?backupUrl=` points an exported build at a server, as the browser tests do.
  const query = new URLSearchParams(globalThis.location?.search)
  const device = createDeviceServices(query.get('backupUrl') ?? undefined)
  const state = createStore<StandInState>(() => ({
    demo: {},
    signInCode: null,
    healthValues: [],
  }))

  const billing = createLocalBilling()
  const radio = device.radio ? undefined : createStandInRadio()
  const scene = radio && createRadioScene(radio)
  scene?.setScaleNearby(true)
  const healthSink = device.healthSink
    ? undefined
    : createMemoryHealthSink({
        onChange: (healthValues) => state.setState({ healthValues }),
      })
  const backup = device.backupApi
    ? undefined
    : createMemoryBackup({
        onCode: (signInCode) => state.setState({ signInCode }),
      })

  const demo = createDemoScale()
  const demoScale: DemoScale = {
    ...demo,
    stepOn: (weighIn) => demo.stepOn({ ...state.getState().demo, ...weighIn }),
  }

  return {
    standIns: { state, billing, radio, scene, healthSink, backup },
    services: {
      ...device,
      demoScale,
      billing,
      adSlot: { Banner: PlaceholderBanner },
      radio: device.radio ?? radio,
      healthSink: device.healthSink ?? healthSink,
      backupApi: device.backupApi ?? backup,
      keyValue: Platform.OS === 'web' ? indexedDbKeyValue : device.keyValue,
    },
  }
}
