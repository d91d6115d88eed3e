import { registerRootComponent } from 'expo'

import { createApp } from '@/app/createApp'
import { createDeviceServices } from '@/app/deviceServices'

registerRootComponent(createApp(createDeviceServices()).Root)
