import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { getThreadQuery } from '@/src/api/chat'
import { Banner } from '@/src/components/common/Banner'
import { ConnectionBar } from '@/src/components/common/ConnectionBar'
import { StackHeader } from '@/src/components/common/Header'
import { FallbackScreen, getVisibleData } from '@/src/components/common/QueryFallback'
import { colors, spacing } from '@/src/config/theme'
import { UNDERWAY_STATES } from '@/src/constants/orders'
import { useScreenQuery } from '@/src/hooks/useScreenQuery'
import { useConnectionStore } from '@/src/realtime/connection'
import { ChatRoomHeader } from './ChatRoomHeader'
import { MessageComposer } from './MessageComposer'
import { MessageList } from './MessageList'
import { useThreadMessages } from './useThreadMessages'

function ChatRoom({ thread, threadQuery }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const room = useThreadMessages(thread)
  const isSocketConnected = useConnectionStore((state) => state.isConnected)
  const isReady = isSocketConnected && room.query.data !== undefined
  const side = thread.order.posterId === thread.counterpart.id ? 'operator' : 'client'

  // The view fills the window, so the padding that it adds equals the keyboard's height.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <ChatRoomHeader thread={thread} side={side} />
      <ConnectionBar query={threadQuery} />
      <View style={styles.messages}>
        <MessageList thread={thread} room={room} canSend={isReady && !thread.isClosed} />
      </View>
      {thread.isClosed ? (
        <View style={styles.closed}>
          <Banner
            tone="neutral"
            icon="lock-closed"
            title={t('errors.thread_closed')}
            text={t(
              UNDERWAY_STATES.includes(thread.order.state)
                ? 'chat.closedUnderwayText'
                : 'chat.closedText',
            )}
          />
        </View>
      ) : (
        <MessageComposer
          threadId={thread.id}
          side={side}
          isConnected={isReady}
          onSend={room.sendMessage}
        />
      )}
      <View style={[styles.inset, { height: insets.bottom }]} />
    </KeyboardAvoidingView>
  )
}

export function ChatRoomScreen() {
  const { t } = useTranslation()
  const { threadId } = useLocalSearchParams()
  const query = useScreenQuery(getThreadQuery(threadId))
  const thread = getVisibleData(query)

  if (!thread)
    return <FallbackScreen header={<StackHeader title={t('chat.title')} />} query={query} />
  return <ChatRoom key={thread.id} thread={thread} threadQuery={query} />
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  messages: { flex: 1 },
  closed: { padding: spacing.lg, backgroundColor: colors.surface },
  inset: { backgroundColor: colors.surface },
})
