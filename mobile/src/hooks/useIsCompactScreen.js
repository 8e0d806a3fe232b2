import { useWindowDimensions } from 'react-native'

const COMPACT_HEIGHT_THRESHOLD = 660

/** True on a short screen or with large text, where decoration must give way to content. */
export function useIsCompactScreen() {
  const { height, fontScale } = useWindowDimensions()
  return height / fontScale < COMPACT_HEIGHT_THRESHOLD
}
