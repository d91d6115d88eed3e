import { type ReactNode, useState } from 'react'

import { Chip } from '@/components/ui/Chip'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'

export function Group({
  title,
  children,
}: {
  title: string
  children: ReactNode
}): ReactNode {
  return (
    <Column role="group" aria-label={title} gap="small">
      <Text variant="overline">{title}</Text>
      {children}
    </Column>
  )
}

/** One of several states, by label. The first is how the stand-in starts. */
export function Modes({
  of,
}: {
  of: Record<string, () => unknown>
}): ReactNode {
  const [chosen, choose] = useState(Object.keys(of)[0])
  return (
    <Row role="radiogroup" gap="tight" wrap>
      {Object.entries(of).map(([label, apply]) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          selected={label === chosen}
          aria-checked={label === chosen}
          onPress={() => {
            apply()
            choose(label)
          }}
        />
      ))}
    </Row>
  )
}

/** Buttons by label. One that is still running is disabled, and one that fails says why. */
export function Actions({
  of,
}: {
  of: Record<string, () => unknown>
}): ReactNode {
  const [running, setRunning] = useState<string | null>(null)
  const [failure, setFailure] = useState<string | null>(null)

  async function run(label: string): Promise<void> {
    setRunning(label)
    setFailure(null)
    try {
      await of[label]?.()
    } catch (error) {
      setFailure(String(error))
    }
    setRunning(null)
  }

  return (
    <Row gap="tight" wrap>
      {Object.keys(of).map((label) => (
        <Chip
          key={label}
          label={label}
          selected={label === running}
          disabled={label === running}
          onPress={() => run(label)}
        />
      ))}
      {failure && (
        <Text variant="small" color="alarm">
          {failure}
        </Text>
      )}
    </Row>
  )
}
