import { router } from 'expo-router'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { threadsQuery } from '@/src/api/chat'
import { Avatar } from '@/src/components/common/Avatar'
import { Badge, CountBadge } from '@/src/components/common/Badge'
import { Card } from '@/src/components/common/Card'
import { EmptyState } from '@/src/components/common/EmptyState'
import { StackHeader } from '@/src/components/common/Header'
import { Column, layoutStyles, Row } from '@/src/components/common/Layout'
import { PagedList } from '@/src/components/common/PagedList'
import { Schedule, Timestamp } from '@/src/components/common/RelativeTime'
import { Screen } from '@/src/components/common/Screen'
import { MutedText, Text } from '@/src/components/common/Text'
import { UserName } from '@/src/components/profiles/UserName'
import { colors } from '@/src/config/theme'
import { usePagedScreenQuery } from '@/src/hooks/useScreenQuery'

const ThreadCard = memo(function ThreadCard({ thread }) {
  const { t } = useTranslation()
  const { counterpart, order, lastMessage, unreadCount } = thread
  return (
    <Card onPress={() => router.push(`/chat/${thread.id}`)}>
      <Row gap="md">
        <Avatar name={counterpart.displayName} size={48} />
        <Column isFlexible>
          <Row>
            <Column isFlexible>
              <UserName user={counterpart} variant="strong" />
            </Column>
            <MutedText variant="caption">
              <Timestamp instant={thread.lastActivityAt} />
            </MutedText>
          </Row>
          <Row>
            <Text
              variant={unreadCount > 0 ? 'label' : 'secondary'}
              color={lastMessage ? colors.text : colors.textMuted}
              numberOfLines={1}
              style={layoutStyles.flexible}
            >
              {lastMessage?.text ?? t('chat.noMessages')}
            </Text>
            {thread.isClosed && <Badge label={t('chat.closedBadge')} />}
            <CountBadge count={unreadCount} />
          </Row>
          <MutedText variant="caption" numberOfLines={1}>
            <Schedule order={order} /> · {order.areaName}
          </MutedText>
        </Column>
      </Row>
    </Card>
  )
})

export function ChatListScreen() {
  const { t } = useTranslation()
  const query = usePagedScreenQuery(threadsQuery)
  return (
    <Screen header={<StackHeader title={t('chat.title')} />} query={query}>
      <PagedList
        query={query}
        renderItem={({ item }) => <ThreadCard thread={item} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('chat.emptyTitle')}
            text={t('chat.emptyText')}
            action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  )
}
