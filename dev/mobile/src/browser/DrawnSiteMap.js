import { colors } from '@/src/config/theme'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

/** A picture of a map. react-native-maps draws nothing in a browser. */
export function DrawnSiteMap() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 140" preserveAspectRatio="xMidYMid slice">
      <Rect width="360" height="140" fill="#E9EEE2" />
      <Path d="M-10 122Q70 84 160 112T370 98" fill="none" stroke="#CFE0EE" strokeWidth="22" />
      <G fill="none" stroke={colors.surface}>
        <Path d="M-10 46 370 18M128-10l24 160M272-10l-20 160" strokeWidth="7" />
        <Path d="M-10 76 370 90M46-10l6 160M204-10l8 160M326-10l6 160" strokeWidth="3" />
      </G>
      <Circle cx="180" cy="68" r="30" fill={colors.accentOverlay} stroke={colors.accentDark} />
    </Svg>
  )
}
