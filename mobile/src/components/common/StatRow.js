import { StyleSheet } from 'react-native'
import { colors, radii, spacing } from '@/src/config/theme'
import { Icon } from './Icon'
import { Column, layoutStyles, Row } from './Layout'
import { MutedText, Text } from './Text'

/** @param {{ stats: { label: string, value: string, hasStar?: boolean }[], isInset?: boolean }} props */
export function StatRow({ stats, isInset }) {
  return (
    <Row style={[layoutStyles.topAligned, isInset && styles.inset]}>
      {stats.map(({ label, value, hasStar }) => (
        <Column key={label} isFlexible isCentered accessible>
          <Row gap="xs">
            {hasStar && <Icon name="star" size={16} color={colors.accentDark} />}
            <Text
              variant={isInset ? 'heading' : 'title'}
              isCentered
              style={layoutStyles.shrinkable}
            >
              {value}
            </Text>
          </Row>
          <MutedText variant="caption" isCentered>
            {label}
          </MutedText>
        </Column>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  inset: { padding: spacing.sm, borderRadius: radii.button, backgroundColor: colors.background },
})
