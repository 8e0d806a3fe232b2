import { Children, Fragment } from 'react'
import { StyleSheet, Switch, View } from 'react-native'
import { colors, sizes, spacing } from '@/src/config/theme'
import { Card } from './Card'
import { Icon } from './Icon'
import { Column, Divider } from './Layout'
import { MutedText, Text } from './Text'
import { Touchable } from './Touchable'

function RowContent({ icon, title, subtitle, color }) {
  return (
    <>
      {icon && <Icon name={icon} color={color} />}
      <Column isFlexible>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {subtitle ? <MutedText>{subtitle}</MutedText> : null}
      </Column>
    </>
  )
}

export function ListRow({
  isDestructive,
  trailing,
  chevron = 'chevron-forward',
  onPress,
  ...text
}) {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <RowContent {...text} color={isDestructive ? colors.danger : colors.text} />
      {trailing}
      {chevron && <Icon name={chevron} size={20} color={colors.textMuted} />}
    </Touchable>
  )
}

export function SwitchRow({ value, isDisabled, onChange, ...text }) {
  return (
    <View style={styles.row}>
      <RowContent {...text} />
      <Switch
        accessibilityLabel={text.title}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        hitSlop={spacing.md}
        trackColor={{ true: colors.success, false: colors.steel }}
        thumbColor={colors.surface}
      />
    </View>
  )
}

/** A card of rows with lines between them. It renders nothing when no row applies. */
export function RowGroup({ children }) {
  const rows = Children.toArray(children)
  if (rows.length === 0) return null
  return (
    <Card isFlush>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
})
