import { type ReactNode, useMemo } from 'react'

import { Card } from '@/components/ui/Card'
import { useActions } from '@/hooks/useApp'
import { useMinute } from '@/hooks/useClock'
import { blankLog } from '@/lib/healthLogs/form'
import type { HealthLogInput, LogType, Profile } from '@/lib/validators'
import { healthLogStore } from '@/stores/HealthLogStore'

import { LogForm } from './LogForm'

export function AddLogCard({
  owner,
  type,
}: {
  owner: Profile
  type: LogType
}): ReactNode {
  const { add } = useActions(healthLogStore)
  const minute = useMinute()
  const blank = useMemo(
    () => blankLog(owner, type, minute),
    [owner, type, minute],
  )

  async function save(input: HealthLogInput): Promise<void> {
    // A time left alone means now, so that entries of one minute keep their order.
    await add(
      input.at === minute
        ? { ...blankLog(owner, type), values: input.values }
        : input,
    )
  }

  return (
    <Card>
      <LogForm owner={owner} entry={blank} isNew onSave={save} />
    </Card>
  )
}
