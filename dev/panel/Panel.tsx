import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Column } from '@/components/ui/Layout'
import { Space } from '@/constants/Tokens'

import {
  addSampleHousehold,
  type HouseholdSize,
  LARGE_HOUSEHOLD,
  SMALL_HOUSEHOLD,
} from '../sampleHousehold'
import { addSampleLogs } from '../sampleLogs'
import { Actions, Group } from './controls'
import { DemoScaleControls, RadioControls } from './ScaleControls'
import {
  BackupControls,
  BillingControls,
  HealthControls,
} from './ServiceControls'
import type { PanelProps } from './types'

function InstallControls({ billing, launch }: PanelProps): ReactNode {
  const { restart, startAfresh } = launch.getState()

  async function loadSample(size: HouseholdSize): Promise<void> {
    await startAfresh()
    const app = launch.getState().running?.app
    if (!app) return
    await addSampleHousehold(app, size)
    await addSampleLogs(app, size.days)
    await restart()
  }

  return (
    <Group title="This install">
      <Actions
        of={{
          Relaunch: restart,
          Reinstall: () => billing.reinstall(startAfresh),
          'Replace with 4 people × 1 year': () => loadSample(SMALL_HOUSEHOLD),
          'Replace with 6 people × 10 years': () => loadSample(LARGE_HOUSEHOLD),
        }}
      />
    </Group>
  )
}

export function Panel(props: PanelProps): ReactNode {
  return (
    <Column gap="gutter" style={styles.panel}>
      <RadioControls {...props} />
      <DemoScaleControls {...props} />
      <BillingControls {...props} />
      <HealthControls {...props} />
      <BackupControls {...props} />
      <InstallControls {...props} />
    </Column>
  )
}

const styles = StyleSheet.create({ panel: { padding: Space.gap } })
