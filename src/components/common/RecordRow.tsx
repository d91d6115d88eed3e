import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ListRow } from '@/components/ui/ListRow'
import { Text } from '@/components/ui/Text'
import type { ColorToken } from '@/constants/Palette'
import type { RecordRowView } from '@/types/display'

export interface RecordRowProps extends RecordRowView {
  color: ColorToken
  onPress: () => void
}

export function RecordRow({ value, note, ...row }: RecordRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      trailing={
        <View style={styles.figures}>
          {value && <Text variant="strong">{value}</Text>}
          {note && <Text variant="small">{note}</Text>}
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', maxWidth: '45%' },
})
