import { StyleSheet } from 'react-native'
import { colors, spacing } from '@/src/config/theme'
import { Row } from './Layout'
import { Heading, Text } from './Text'

export function SectionTitle({ title, count }) {
  return (
    <Row gap="xs" style={styles.section}>
      <Heading variant="strong">{title}</Heading>
      {count > 0 && (
        <Text variant="strong" color={colors.textMuted}>
          {count}
        </Text>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs },
})
