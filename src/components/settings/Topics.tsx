import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Column } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'

interface Props {
  topics: readonly { title: string; text: string }[]
}

/** A page of short headed paragraphs. */
export function Topics({ topics }: Props): ReactNode {
  return topics.map(({ title, text }) => (
    <Card key={title}>
      <Column gap="tight">
        <Text variant="strong" level={2}>
          {title}
        </Text>
        <Text color="inkSoft">{text}</Text>
      </Column>
    </Card>
  ))
}
