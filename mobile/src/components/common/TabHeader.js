import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { unreadMessagesQuery } from '@/src/api/chat'
import { unreadNotificationsQuery } from '@/src/api/notifications'
import { colors, spacing } from '@/src/config/theme'
import { useScreenQuery } from '@/src/hooks/useScreenQuery'
import { CountBadge } from './Badge'
import { HeaderButton, HeaderFrame } from './Header'
import { Heading } from './Text'

function InboxButton({ icon, label, route, countQuery }) {
  const { t } = useTranslation()
  const count = useScreenQuery(countQuery).data?.count
  return (
    <HeaderButton
      icon={icon}
      label={count ? t('common.withUnread', { label, count }) : label}
      onPress={() => router.push(route)}
    >
      <CountBadge count={count} style={styles.badge} />
    </HeaderButton>
  )
}

/** A tab's header, with the ways into chat and notifications. It shows the brand by default. */
export function TabHeader({ title, children }) {
  const { t } = useTranslation()
  const bar = (
    <>
      <Heading
        variant="title"
        color={title ? colors.textOnHeader : colors.accent}
        numberOfLines={1}
        style={styles.title}
      >
        {title ?? t('common.appName')}
      </Heading>
      <InboxButton
        icon="chatbubble-ellipses"
        label={t('chat.title')}
        route="/chat"
        countQuery={unreadMessagesQuery}
      />
      <InboxButton
        icon="notifications"
        label={t('notifications.title')}
        route="/notifications"
        countQuery={unreadNotificationsQuery}
      />
    </>
  )
  return <HeaderFrame bar={bar}>{children}</HeaderFrame>
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingLeft: spacing.md },
  badge: { position: 'absolute', top: 2, right: 0 },
})
