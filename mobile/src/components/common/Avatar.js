import { StyleSheet, View } from 'react-native'
import { colors } from '@/src/config/theme'
import { Icon } from './Icon'
import { Text } from './Text'

export function Avatar({ name, size = 44, backgroundColor = colors.fill }) {
  const frame = { width: size, height: size, borderRadius: size / 2, backgroundColor }
  return (
    <View style={[styles.avatar, frame]} aria-hidden>
      {name ? (
        <Text variant={size > 48 ? 'title' : 'strong'} allowFontScaling={false}>
          {[...name][0].toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={colors.steel} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
})
