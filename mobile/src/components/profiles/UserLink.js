import { router } from 'expo-router'
import { StyleSheet } from 'react-native'
import { Avatar } from '@/src/components/common/Avatar'
import { Icon } from '@/src/components/common/Icon'
import { Column } from '@/src/components/common/Layout'
import { MutedText } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { colors, sizes, spacing } from '@/src/config/theme'
import { UserName } from './UserName'

/** A person's row, which opens their profile in `role`. */
export function UserLink({ user, role, params, subtitle }) {
  const isDeleted = user.displayName === null
  return (
    <Touchable
      disabled={isDeleted}
      onPress={() => router.push({ pathname: `/users/${user.id}`, params: { role, ...params } })}
      style={styles.link}
    >
      <Avatar name={user.displayName} />
      <Column isFlexible>
        <UserName user={user} />
        {subtitle && <MutedText>{subtitle}</MutedText>}
      </Column>
      {!isDeleted && <Icon name="chevron-forward" size={20} color={colors.textMuted} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
})
