import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Layout'
import { FillingRing } from '@/components/ui/Ring'
import { Text } from '@/components/ui/Text'
import { Space } from '@/constants/Tokens'
import type { TilesView } from '@/lib/metrics/reportPresenter'

import { BodyTypeGrid } from './BodyTypeGrid'

interface TileProps {
  title: string
  caption: string
  onPress: () => void
  children: ReactNode
}

function Tile({ title, caption, onPress, children }: TileProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text variant="overline">{title}</Text>
      {children}
      <Text variant="strong" centered>
        {caption}
      </Text>
    </Card>
  )
}

interface Props extends TilesView {
  onShowScore: () => void
  onShowType: () => void
}

export function ReportTiles({
  score,
  verdict,
  bodyType,
  onShowScore,
  onShowType,
}: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Row>
      <Tile
        title={t('metrics.names.bodyScore')}
        caption={verdict}
        onPress={onShowScore}
      >
        <FillingRing size={95} thickness={9} fraction={score / 100}>
          <Text variant="title" allowFontScaling={false}>
            {score}
          </Text>
        </FillingRing>
      </Tile>
      <Tile
        title={t('metrics.names.bodyType')}
        caption={t(`metrics.bodyTypes.${bodyType}`)}
        onPress={onShowType}
      >
        <BodyTypeGrid lit={bodyType} />
      </Tile>
    </Row>
  )
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: Space.small,
  },
})
