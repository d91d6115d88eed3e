import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/ui/Card'
import { Chip } from '@/components/ui/Chip'
import { Row } from '@/components/ui/Layout'
import { useActions } from '@/hooks/useApp'
import { useMinute } from '@/hooks/useClock'
import { useQuantities } from '@/hooks/useHousehold'
import { blankLog } from '@/lib/healthLogs/form'
import { LOG_KINDS } from '@/lib/healthLogs/kinds'
import { formatAmount } from '@/lib/units/format'
import type { HealthLogInput, LogType, Profile } from '@/lib/validators'
import { healthLogStore } from '@/stores/HealthLogStore'
import { toastStore } from '@/stores/ToastStore'

import { LogForm } from './LogForm'

export function AddLogCard({
  owner,
  type,
}: {
  owner: Profile
  type: LogType
}): ReactNode {
  const { t } = useTranslation()
  const { add } = useActions(healthLogStore)
  const { attempt } = useActions(toastStore)
  const quantities = useQuantities()
  const minute = useMinute()
  const blank = useMemo(
    () => blankLog(owner, type, minute),
    [owner, type, minute],
  )
  const {
    quickAdds,
    fields: [first],
  } = LOG_KINDS[type]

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
      {quickAdds && (
        <Row gap="small" wrap>
          {quickAdds.map((value) => {
            const amount = formatAmount(value, quantities[first.quantity])
            return (
              <Chip
                key={value}
                label={t('logs.quickAdd', { amount })}
                aria-label={t('logs.quickAddLabel', { amount })}
                onPress={() =>
                  attempt(() =>
                    save({ ...blank, values: { [first.key]: value } }),
                  )
                }
              />
            )
          })}
        </Row>
      )}
      <LogForm
        owner={owner}
        entry={blank}
        submitLabel={t('logs.add')}
        onSave={save}
      />
    </Card>
  )
}
