import { StyleSheet, View } from 'react-native'
import { colors, radii, spacing } from '@/src/config/theme'
import { useIsCompactScreen } from '@/src/hooks/useIsCompactScreen'
import { Button } from './Button'
import { Excavator } from './Excavator'
import { IconCircle } from './IconCircle'
import { Column } from './Layout'
import { Heading, MutedText } from './Text'

/** Shows the excavator, or `icon`. `action` holds the next step's Button props, or `children` the button. */
export function EmptyState({ icon, title, text, action, children }) {
  const pictureSize = useIsCompactScreen() ? 96 : 168
  return (
    <Column gap="xl" isCentered style={styles.state}>
      {icon ? (
        <IconCircle icon={icon} size={(pictureSize * 2) / 3} />
      ) : (
        <View style={[styles.picture, { width: pictureSize, height: pictureSize }]}>
          <Excavator width={pictureSize * 0.74} />
        </View>
      )}
      <Column gap="sm">
        <Heading isCentered>{title}</Heading>
        {text && <MutedText isCentered>{text}</MutedText>}
      </Column>
      <View style={styles.action}>{action ? <Button {...action} /> : children}</View>
    </Column>
  )
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  action: { minWidth: 220 },
})
