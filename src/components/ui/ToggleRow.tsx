import type { ReactNode } from 'react'
import { Switch } from 'react-native'

import { useColors } from '@/hooks/useColors'

import { ListRow, type ListRowProps } from './ListRow'

interface Props extends Pick<
  ListRowProps,
  'title' | 'detail' | 'icon' | 'busy'
> {
  value: boolean
  onChange: (value: boolean) => void
}

export function ToggleRow({ value, onChange, ...row }: Props): ReactNode {
  const { brand, outline, onAvatar } = useColors()
  // The browser's switch takes the thumb's "on" colour from a prop of its own.
  const thumb = { thumbColor: onAvatar, activeThumbColor: onAvatar }
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          {...thumb}
          accessibilityLabel={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: outline, true: brand }}
          hitSlop={12}
        />
      }
    />
  )
}
