import type { ReactNode } from 'react'

import type { IconName } from '@/types/display'

import { IconBadge } from './Icon'
import { Column, Row } from './Layout'
import { Text } from './Text'

interface Props<Key extends string> {
  icons: Record<Key, IconName>
  textOf: (key: Key) => string
}

/** Short points, each behind an icon. */
export function Bullets<Key extends string>({
  icons,
  textOf,
}: Props<Key>): ReactNode {
  return (
    <Column role="list">
      {(Object.keys(icons) as Key[]).map((key) => (
        <Row key={key} role="listitem">
          <IconBadge name={icons[key]} />
          <Text fill>{textOf(key)}</Text>
        </Row>
      ))}
    </Column>
  )
}
