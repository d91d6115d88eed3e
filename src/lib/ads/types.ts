import type { ComponentType } from 'react'

export interface BannerProps {
  placement: 'trends' | 'report'
}

export interface AdSlot {
  Banner: ComponentType<BannerProps>
}
