import { StyleSheet, View } from 'react-native'
import { colors, spacing } from '@/src/config/theme'
import { Button } from './Button'
import { Excavator } from './Excavator'
import { IconCircle } from './IconCircle'
import { Column } from './Layout'
import { Heading, MutedText } from './Text'

const PICTURE_SIZE = 168

/** Shows the excavator, or `icon`. `action` holds the next step's Button props, or `children` the button. */
export function EmptyState({ icon, title, text, action, children }) {
  return (
    <Column gap="xl" isCentered style={styles.state}>
      {icon ? (
        <IconCircle icon={icon} size={112} />
      ) : (
        <View style={styles.picture}>
          <Excavator width={PICTURE_SIZE * 0.74} />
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
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PICTURE_SIZE / 2,
    backgroundColor: colors.fill,
  },
  action: { minWidth: 220 },
})
