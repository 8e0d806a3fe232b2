import { Text as NativeText } from 'react-native'
import { colors, MAX_FONT_SCALE, typography } from '@/src/config/theme'

/** @param {{ variant?: keyof typeof typography, color?: string, isCentered?: boolean }} props */
export function Text({ variant = 'body', color = colors.text, isCentered, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[typography[variant], { color }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  )
}

export function MutedText(props) {
  return <Text variant="secondary" color={colors.textMuted} {...props} />
}

export function Heading(props) {
  return <Text role="heading" variant="heading" {...props} />
}
