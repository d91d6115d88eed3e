import { registerRootComponent } from 'expo'

import { createApp } from '@/app/createApp'

import { withDeveloperPanel } from './panel/withDeveloperPanel'
import { createDevServices } from './services'

const { services, standIns } = createDevServices()
const { Root, launch } = createApp(services)

registerRootComponent(
  withDeveloperPanel(Root, { ...standIns, services, launch }),
)
