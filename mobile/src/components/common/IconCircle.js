import { StyleSheet, View } from 'react-native'
import { tones } from '@/src/config/theme'
import { Icon } from './Icon'

export function IconCircle({ icon, tone = 'neutral', size = 44 }) {
  const { color, backgroundColor } = tones[tone]
  const frame = { width: size, height: size, borderRadius: size / 2, backgroundColor }
  return (
    <View style={[styles.circle, frame]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  )
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
})
