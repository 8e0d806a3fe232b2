import { StyleSheet, View } from 'react-native'
import { colors, radii } from '@/src/config/theme'
import { Column, layoutStyles, Row } from './Layout'
import { Text } from './Text'

export function ProgressBar({ fraction, color = colors.accent, trackColor = colors.headerRaised }) {
  const width = `${Math.min(Math.max(fraction, 0), 1) * 100}%`
  return (
    <View style={[styles.track, { backgroundColor: trackColor }]}>
      <View style={[styles.fill, { width, backgroundColor: color }]} />
    </View>
  )
}

/** Steps on the dark header, filled up to `currentIndex`. */
export function StepIndicator({ labels, currentIndex }) {
  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label={labels[currentIndex]}
      aria-valuemin={1}
      aria-valuemax={labels.length}
      aria-valuenow={currentIndex + 1}
      style={layoutStyles.topAligned}
    >
      {labels.map((label, index) => (
        <Column key={label} gap="xs" isFlexible>
          <ProgressBar fraction={index <= currentIndex ? 1 : 0} />
          <Text
            variant="badge"
            maxFontSizeMultiplier={1.2}
            color={index === currentIndex ? colors.textOnHeader : colors.textMutedOnHeader}
          >
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
})
