import { FlashList } from '@shopify/flash-list'
import { useEffect, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useShallow } from 'zustand/shallow'
import { TextButton } from '@/src/components/common/Button'
import { EmptyState } from '@/src/components/common/EmptyState'
import { QueryFallback } from '@/src/components/common/QueryFallback'
import { ScrollBody } from '@/src/components/common/Screen'
import { colors, spacing } from '@/src/config/theme'
import { removeUnsentMessage, useUnsentMessageStore } from '@/src/stores/unsentMessageStore'
import { formatUserName } from '@/src/utils/formatOrders'
import { buildMessageRows } from './buildMessageRows'
import { DaySeparator, MessageBubble, UnsentBubble } from './MessageBubbles'

// The list is inverted, so its top is the newest message: near it, new messages scroll into view.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 120 }

function OlderPageStatus({ olderPage, onRetry }) {
  const { t } = useTranslation()
  if (olderPage.isPending) return <ActivityIndicator color={colors.textMuted} />
  return olderPage.isError ? <TextButton label={t('states.loadMore')} onPress={onRetry} /> : null
}

/** `room` comes from `useThreadMessages`. */
export function MessageList({ thread, room, canSend }) {
  const { t } = useTranslation()
  const listRef = useRef(null)
  const unsentMessages = useUnsentMessageStore(
    useShallow((state) => state.messages.filter((message) => message.threadId === thread.id)),
  )
  const rows = useMemo(
    () => buildMessageRows(room.messages, unsentMessages).reverse(),
    [room.messages, unsentMessages],
  )

  // The sender sees their own message, wherever they had scrolled to.
  const hasUnsentMessage = unsentMessages.length > 0
  useEffect(() => {
    if (hasUnsentMessage) listRef.current?.scrollToOffset({ offset: 0 })
  }, [hasUnsentMessage])

  function renderRow({ item: { type, date, message } }) {
    if (type === 'day') return <DaySeparator date={date} />
    if (type === 'message') {
      const isReceived = message.senderId === thread.counterpart.id
      return (
        <MessageBubble
          message={message}
          senderName={isReceived ? formatUserName(thread.counterpart) : null}
        />
      )
    }
    return (
      <UnsentBubble
        message={message}
        canResend={canSend}
        onResend={() => room.sendMessage(message)}
        onDiscard={() => removeUnsentMessage(message.clientMessageId)}
      />
    )
  }

  if (rows.length === 0) {
    return (
      <ScrollBody>
        {room.query.data ? (
          <EmptyState
            icon="chatbubbles-outline"
            title={t('chat.noMessages')}
            text={thread.isClosed ? undefined : t('chat.sayHello')}
          />
        ) : (
          <QueryFallback query={room.query} />
        )}
      </ScrollBody>
    )
  }

  return (
    <FlashList
      ref={listRef}
      inverted
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      onEndReached={room.loadOlderMessages}
      onEndReachedThreshold={1}
      ListFooterComponent={
        <OlderPageStatus olderPage={room.olderPage} onRetry={room.loadOlderMessages} />
      }
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})
