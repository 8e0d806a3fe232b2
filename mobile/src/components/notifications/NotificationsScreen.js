import { router } from 'expo-router'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { markNotificationsRead, notificationsQuery } from '@/src/api/notifications'
import { PushPermissionBanner } from '@/src/components/account/AccountBanners'
import { Card } from '@/src/components/common/Card'
import { EmptyState } from '@/src/components/common/EmptyState'
import { HeaderButton, StackHeader } from '@/src/components/common/Header'
import { IconCircle } from '@/src/components/common/IconCircle'
import { Column, layoutStyles, Row } from '@/src/components/common/Layout'
import { PagedList } from '@/src/components/common/PagedList'
import { Age } from '@/src/components/common/RelativeTime'
import { Screen } from '@/src/components/common/Screen'
import { MutedText, Text } from '@/src/components/common/Text'
import { colors, radii } from '@/src/config/theme'
import { useAction } from '@/src/hooks/useAction'
import { usePagedScreenQuery } from '@/src/hooks/useScreenQuery'
import { openNotification } from '@/src/notifications/openNotification'
import { flattenPages } from '@/src/utils/collections'

// The first pattern that matches a notification's kind gives its icon.
const APPEARANCES = [
  { pattern: /accepted|won|verified|confirmed/, icon: 'checkmark-circle', tone: 'success' },
  { pattern: /cancelled|restricted|rejected|no_show/, icon: 'alert-circle', tone: 'danger' },
  { pattern: /rating|completed/, icon: 'star', tone: 'warning' },
  { pattern: /bid_received/, icon: 'pricetag', tone: 'info' },
  { pattern: /handover|colleague/, icon: 'swap-horizontal', tone: 'info' },
  { pattern: /reminder|unfilled|bidding_ended/, icon: 'alarm', tone: 'warning' },
  { pattern: /./, icon: 'document-text', tone: 'neutral' },
]

const NotificationCard = memo(function NotificationCard({ notification }) {
  const { t } = useTranslation()
  const { id, kind, title, body, createdAt, isRead } = notification
  const { icon, tone } = APPEARANCES.find(({ pattern }) => pattern.test(kind))
  const reading = useAction(() => markNotificationsRead(id))

  function handlePress() {
    if (!isRead) reading.run()
    openNotification(notification)
  }

  return (
    <Card onPress={handlePress} style={!isRead && styles.unread}>
      <Row gap="md" style={layoutStyles.topAligned}>
        <IconCircle icon={icon} tone={tone} />
        <Column isFlexible>
          <Text variant="strong">{title}</Text>
          <Text variant="secondary">{body}</Text>
          <MutedText variant="caption">
            <Age instant={createdAt} />
          </MutedText>
        </Column>
        {!isRead && <View role="img" aria-label={t('notifications.unread')} style={styles.dot} />}
      </Row>
    </Card>
  )
})

export function NotificationsScreen() {
  const { t } = useTranslation()
  const query = usePagedScreenQuery(notificationsQuery)
  const hasUnread = flattenPages(query.data).some((notification) => !notification.isRead)
  const readingAll = useAction(() => markNotificationsRead(), { showsErrorToast: true })

  const readAllButton = hasUnread && (
    <HeaderButton
      icon="checkmark-done"
      label={t('notifications.readAll')}
      onPress={readingAll.run}
    />
  )

  return (
    <Screen
      header={<StackHeader title={t('notifications.title')} trailing={readAllButton} />}
      query={query}
    >
      <PagedList
        query={query}
        header={<PushPermissionBanner />}
        renderItem={({ item }) => <NotificationCard key={item.id} notification={item} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            text={t('notifications.emptyText')}
            action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  unread: { backgroundColor: colors.selected, borderColor: colors.accentSoft },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.danger },
})
