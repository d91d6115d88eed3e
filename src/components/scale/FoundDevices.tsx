import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Tick } from '@/components/profiles/ProfileRows'
import { Appear } from '@/components/ui/Appear'
import { Column, Row } from '@/components/ui/Layout'
import { ListRow, RowGroup } from '@/components/ui/ListRow'
import { Text } from '@/components/ui/Text'
import { useColors } from '@/hooks/useColors'
import { useSelect } from '@/hooks/useApp'
import { useQuantities } from '@/hooks/useHousehold'
import type { FoundDevice } from '@/lib/scale/views'
import { formatAmount } from '@/lib/units/format'
import { scaleSearchStore } from '@/stores/ScaleSearchStore'

const SIGNALS = ['weak', 'fair', 'strong'] as const

const ICONS = {
  supported: 'scale',
  possible: 'scale-outline',
  unsupported: 'ban',
  unknown: 'bluetooth',
} as const

function Signal({ signal }: Pick<FoundDevice, 'signal'>): ReactNode {
  const { t } = useTranslation()
  const { brand, hairline } = useColors()
  return (
    <Column gap="tight" centered style={styles.signal}>
      <Row style={styles.bars}>
        {SIGNALS.map((step, index) => (
          <View
            key={step}
            style={[
              styles.bar,
              {
                height: 6 + 5 * index,
                backgroundColor:
                  index <= SIGNALS.indexOf(signal) ? brand : hairline,
              },
            ]}
          />
        ))}
      </Row>
      <Text variant="caption">{t(`scale.signals.${signal}`)}</Text>
    </Column>
  )
}

export function FoundDevices({
  onPick,
}: {
  onPick: (device: FoundDevice) => void
}): ReactNode {
  const { t } = useTranslation()
  const devices = useSelect(scaleSearchStore, (state) => state.devices)
  const pairing = useSelect(scaleSearchStore, (state) => state.pairing)
  const { weight } = useQuantities()
  if (devices.length === 0) return null

  const describe = ({
    name,
    kind,
    weightKg,
    saved,
  }: FoundDevice): string | undefined =>
    [
      saved && t('scale.yours'),
      kind !== name && kind,
      weightKg !== null &&
        t('scale.showing', { weight: formatAmount(weightKg, weight) }),
    ]
      .filter(Boolean)
      .join(' · ') || undefined

  return (
    <RowGroup>
      {devices.map((device) => {
        const status = pairing?.deviceId === device.deviceId && pairing.status
        return (
          <Appear key={device.deviceId}>
            <ListRow
              icon={ICONS[device.support]}
              title={device.name}
              detail={describe(device)}
              busy={status === 'pairing'}
              trailing={
                status === 'paired' ? (
                  <Tick shown />
                ) : (
                  <Signal signal={device.signal} />
                )
              }
              onPress={() => onPick(device)}
            />
          </Appear>
        )
      })}
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  signal: { minWidth: 40 },
  bars: { alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 2 },
})
