import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { Text } from '@/components/ui/Text'
import { entitlementStore } from '@/stores/EntitlementStore'

import { Actions, Group, Modes } from './controls'
import type { PanelProps } from './types'

/** For a row of modes that each set a stand-in's `mode`. */
function modeSetter<Mode>(standIn: { mode: Mode }): (mode: Mode) => () => void {
  return (mode) => () => Object.assign(standIn, { mode })
}

export function BillingControls({ billing, launch }: PanelProps): ReactNode {
  const mode = modeSetter(billing)

  // The app asks the store again whenever it returns to the foreground.
  async function returnToApp(): Promise<void> {
    const app = launch.getState().running?.app
    if (app) await entitlementStore(app).getState().refresh()
  }

  return (
    <Group title="Billing">
      <Modes
        of={{
          'Purchase completes': mode('completes'),
          'Purchase cancelled': mode('cancelled'),
          'Store offline': mode('offline'),
        }}
      />
      <Actions
        of={{
          'Grant Pro': () => billing.purchase('monthly').then(returnToApp),
          'Expire Pro': () => billing.expireIn(0).then(returnToApp),
          'Expire Pro in 3 s': () => billing.expireIn(3000).then(returnToApp),
        }}
      />
    </Group>
  )
}

export function HealthControls({ healthSink, state }: PanelProps): ReactNode {
  const values = useStore(state, ({ healthValues }) => healthValues)
  if (!healthSink) return null
  const mode = modeSetter(healthSink)
  const held = values.map(
    ({ metric, value, takenAt }) =>
      `${new Date(takenAt).toISOString()} ${metric}=${value}`,
  )
  return (
    <Group title="Health store">
      <Modes
        of={{
          Grants: mode('granted'),
          Denies: mode('denied'),
          'Writes fail': mode('failing'),
          'Out of date': mode('needsUpdate'),
          Absent: mode('unavailable'),
        }}
      />
      <Text variant="small">{held.join('\n') || 'It holds nothing.'}</Text>
    </Group>
  )
}

export function BackupControls({ backup }: PanelProps): ReactNode {
  if (!backup) return null
  return (
    <Group title="In-memory backup">
      <Modes
        of={{
          'Server up': () => backup.setOffline(false),
          'Server offline': () => backup.setOffline(true),
        }}
      />
      <Actions of={{ 'Expire the session': backup.expireTokens }} />
    </Group>
  )
}
