import { useWindowDimensions } from 'react-native'

const ROOMY_HEIGHT = 780

/** A small phone, or large text: a full screen of content will not fit above a pinned button. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions()
  return height / fontScale < ROOMY_HEIGHT
}
