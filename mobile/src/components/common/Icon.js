import Ionicons from '@expo/vector-icons/Ionicons'
import { colors } from '@/src/config/theme'

/** Decoration only: the text or the button beside it carries the meaning. */
export function Icon({ name, size = 22, color = colors.text }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />
}
