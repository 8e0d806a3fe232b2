import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import { colors, radii } from '@/src/config/theme'

const ASPECT_RATIO = 160 / 110
const BUCKET_PATH = 'M14 62l13 2 13 22-5-1-1 3-4-2q-20 6-23-10-1-9 7-14z'
const BREAKER_PATH = 'M11 62h16v24l-4 5h-2v11l-2 5-2-5V91h-2l-4-5z'
const RELATIVE_SIZES = { 0.1: 0.58, 0.3: 0.72, 0.6: 0.86, '1.0': 1, breaker: 0.82 }

export const Excavator = memo(function Excavator({ width, hasBreaker, isOnHeader }) {
  const steel = isOnHeader ? colors.steelOnHeader : colors.header
  return (
    <Svg viewBox="0 0 160 110" width={width} height={width / ASPECT_RATIO} aria-hidden>
      <Rect x="66" y="86" width="86" height="20" rx="10" fill={steel} />
      <G fill={isOnHeader ? colors.header : colors.steel}>
        <Circle cx="77" cy="96" r="5.5" />
        <Circle cx="141" cy="96" r="5.5" />
        <Circle cx="95" cy="97" r="3" />
        <Circle cx="109" cy="97" r="3" />
        <Circle cx="123" cy="97" r="3" />
      </G>
      <Rect x="92" y="80" width="36" height="7" fill={steel} />
      <Path d="M84 70 62 34 30 22l4-11 38 11q3 1 4.5 3.5L96 62z" fill={colors.accentDark} />
      <Path d="M26 10l12 3-14 54-9-2z" fill={colors.accent} />
      <Path d="M80 72 66 44M36 8l26 7" stroke={steel} strokeWidth="3" strokeLinecap="round" />
      <Circle cx="32" cy="17" r="3" fill={steel} />
      <Path d={hasBreaker ? BREAKER_PATH : BUCKET_PATH} fill={steel} />
      <Circle cx="20" cy="66" r="2.5" fill={colors.accent} />
      <Rect x="132" y="48" width="4" height="12" rx="1" fill={steel} />
      <Path d="M112 58h32a8 8 0 0 1 8 8v11a4 4 0 0 1-4 4h-36z" fill={colors.accentDark} />
      <Path
        d="M93 38h21a5 5 0 0 1 5 5v38H86a4 4 0 0 1-4-4V62l6-20a5 5 0 0 1 5-4z"
        fill={colors.accent}
      />
      <Path
        d="M94 43h18a2 2 0 0 1 2 2v17H88l4.5-17.5A2 2 0 0 1 94 43z"
        fill={isOnHeader ? colors.header : colors.glass}
      />
      <Path
        d="M127 65h16M127 70h16"
        stroke={steel}
        strokeWidth="2"
        strokeLinecap="round"
        opacity={0.55}
      />
    </Svg>
  )
})

/** A class's machine, drawn to scale against the other classes. */
export function MachineThumbnail({ bucketClass, width = 64, hasBackground = true }) {
  const frame = { width, height: width * 0.82 }
  return (
    <View style={[styles.thumbnail, frame, hasBackground && styles.background]}>
      <Excavator
        width={width * 0.92 * RELATIVE_SIZES[bucketClass]}
        hasBreaker={bucketClass === 'breaker'}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
  background: { backgroundColor: colors.background },
})
