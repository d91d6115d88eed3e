import type { ReactNode } from 'react'

import { useMayUse } from '@/hooks/useAccess'
import { useApp } from '@/hooks/useApp'
import type { BannerProps } from '@/lib/ads/types'

export function AdBanner(props: BannerProps): ReactNode {
  const { adSlot } = useApp().app.services
  const adFree = useMayUse('noAds')
  return adSlot && !adFree && <adSlot.Banner {...props} />
}
