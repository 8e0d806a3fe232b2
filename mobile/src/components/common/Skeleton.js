import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { colors, radii, spacing } from '@/src/config/theme'
import { Card } from './Card'

const PULSE_MS = 800
const LINE_WIDTHS = ['28%', '62%', '84%']

/** Cards in the shape of the content to come. Reanimated honours the reduced-motion setting. */
export function Skeleton({ cardCount = 3 }) {
  const { t } = useTranslation()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true))
  }, [opacity])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.cards, pulseStyle]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  line: { height: 20, borderRadius: radii.badge, backgroundColor: colors.fill },
})
