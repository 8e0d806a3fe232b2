import { StyleSheet } from 'react-native'
import { getErrorText } from '@/src/api/errors'
import { radii, spacing, tones } from '@/src/config/theme'
import { useAnnouncement } from '@/src/hooks/useAnnouncement'
import { TextButton } from './Button'
import { Icon } from './Icon'
import { Column, Row } from './Layout'
import { Text } from './Text'

/** @param {{ tone?: keyof typeof tones, action?: { label: string, onPress: () => void } }} props */
export function Banner({ tone = 'warning', icon = 'alert-circle', title, text, action, role }) {
  useAnnouncement(role === 'alert' && (title ?? text))
  const { color, backgroundColor } = tones[tone]
  return (
    <Row gap="md" role={role} style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <Column isFlexible>
        {title && <Text variant="strong">{title}</Text>}
        {text && <Text variant="secondary">{text}</Text>}
      </Column>
      {action && <TextButton {...action} />}
    </Row>
  )
}

/** A failed write. The form's own button is the retry. */
export function ErrorBanner({ error }) {
  if (!error) return null
  return <Banner role="alert" tone="danger" text={getErrorText(error)} />
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.card },
})
