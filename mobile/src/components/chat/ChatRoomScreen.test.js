import { screen } from '@testing-library/react-native'
import { Modal } from 'react-native'
import {
  CLIENT,
  createId,
  createMessage,
  createMessages,
  createPage,
  createThread,
  NOW,
  OPERATOR,
  ORDER_ID,
  THREAD_ID,
} from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { getSocket } from '@/testing/fakeSocket'
import {
  advanceTime,
  chooseOption,
  getButton,
  performAction,
  pressButton,
  queryButton,
  scrollList,
  t,
  typeText,
} from '@/testing/interactions'
import { testLoadingStates } from '@/testing/loadingStates'
import { renderApp } from '@/testing/renderApp'
import { MESSAGES_ROUTE, renderRoom, serveRoom } from '@/testing/renderRoom'

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000

let storedMessages

function storeMessage({ text, clientMessageId }) {
  const id = storedMessages.length + 1
  storedMessages.push(createMessage(id, { text, clientMessageId, senderId: CLIENT.id }))
  return storedMessages.at(-1)
}

async function sendText(text) {
  await typeText(t('chat.placeholder'), text)
  await pressButton(t('chat.send'))
}

beforeEach(() => {
  storedMessages = [createMessage(1)]
  serveRoom(storedMessages)
})

describe('the room', () => {
  testLoadingStates({
    open: renderRoom,
    route: MESSAGES_ROUTE,
    body: createPage([createMessage(1, { text: 'Hello' })]),
    expectedText: 'Hello',
  })

  test('invites the first message', async () => {
    serveRoom([])
    await renderRoom()
    expect(screen.getByText(t('chat.noMessages'))).toBeVisible()
  })

  test('separates the days at midnight in Korea', async () => {
    serveRoom([
      createMessage(1, { createdAt: '2026-03-09T14:59:00Z' }),
      createMessage(2, { createdAt: '2026-03-09T15:00:00Z' }),
    ])
    await renderRoom()
    expect(screen.getByText('Mon, Mar 9, 2026')).toBeVisible()
    expect(screen.getByText('Tue, Mar 10, 2026')).toBeVisible()
  })

  test('shows an incoming message and reports it read', async () => {
    await renderRoom()
    await performAction(() => getSocket().receive('message:new', createMessage(2)))
    expect(screen.getByText('Message 2')).toBeVisible()
    expect(getSocket().getPayloads('read').at(-1)).toEqual({ threadId: THREAD_ID, messageId: 2 })
  })

  test('is left when another screen covers it, so that pushes resume', async () => {
    await renderRoom()
    await pressButton(t('common.menu'))
    await pressButton(t('chat.viewOrder'))
    expect(getSocket().getPayloads('leave')).toEqual([{ threadId: THREAD_ID }])
  })
})

describe('sending', () => {
  beforeEach(renderRoom)

  test('emits the trimmed text and shows it once', async () => {
    getSocket().acknowledge('message', storeMessage)
    await sendText(' 내일 봬요 ')
    await performAction(() => getSocket().receive('message:new', storedMessages.at(-1)))
    expect(getSocket().getPayloads('message')).toEqual([
      { threadId: THREAD_ID, text: '내일 봬요', clientMessageId: expect.any(String) },
    ])
    expect(screen.getAllByText('내일 봬요')).toHaveLength(1)
  })

  test('emits a quick reply in one press', async () => {
    await pressButton(t('chat.quickReplies.client.1'))
    expect(getSocket().getPayloads('message')[0].text).toBe(t('chat.quickReplies.client.1'))
  })

  test('shows "sending" until the acknowledgement', async () => {
    await sendText('Hello')
    expect(screen.getByText(t('chat.statuses.sending'))).toBeVisible()
  })

  test('shows "failed" when no acknowledgement arrives', async () => {
    await sendText('Hello')
    await advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS)
    expect(screen.getByText(t('chat.statuses.failed'))).toBeVisible()
  })

  test('resends a failed message with the same clientMessageId', async () => {
    getSocket().refuse('message', 'rate_limited')
    await sendText('Hello')
    getSocket().acknowledge('message', storeMessage)
    await pressButton(t('chat.resend'))
    const [firstPayload, secondPayload] = getSocket().getPayloads('message')
    expect(secondPayload).toEqual(firstPayload)
    expect(screen.queryByText(t('chat.statuses.failed'))).toBeNull()
  })

  test('shows no failure for a stored message whose acknowledgement was lost', async () => {
    await sendText('Hello')
    const message = storeMessage(getSocket().getPayloads('message')[0])
    await performAction(() => getSocket().receive('message:new', message))
    await advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS)
    expect(screen.queryByText(t('chat.statuses.failed'))).toBeNull()
  })

  test('is disabled over 2,000 characters', async () => {
    await typeText(t('chat.placeholder'), '가'.repeat(2_001))
    expect(getButton(t('chat.send'))).toBeDisabled()
  })
})

describe('a lost connection', () => {
  beforeEach(async () => {
    await renderRoom()
    await performAction(() => getSocket().disconnect('transport close'))
  })

  test('disables sending', async () => {
    await typeText(t('chat.placeholder'), 'Hello')
    expect(getButton(t('chat.send'))).toBeDisabled()
    expect(screen.getByText(t('chat.disconnected'))).toBeVisible()
  })

  test('is followed by the missed messages', async () => {
    storedMessages.push(createMessage(2))
    await performAction(() => getSocket().connect())
    expect(screen.getByText('Message 2')).toBeVisible()
  })
})

describe('blocking', () => {
  async function openReportForm() {
    await pressButton(t('common.menu'))
    await pressButton('Report & block')
  }

  test('sends the reason with the order', async () => {
    const report = { blockedId: OPERATOR.id, reason: t('block.reasons.0'), orderId: ORDER_ID }
    const createdAt = NOW.toISOString()
    server.respond('POST /blocks', { ...report, id: createId(1), blockedName: null, createdAt })
    await renderRoom()
    await openReportForm()
    await chooseOption(t('block.reasons.0'))
    await pressButton(t('block.confirm'))
    expect(server.getBodies('POST /blocks')).toEqual([report])
  })

  test("shows the report form in the menu's Modal, which iOS cannot replace in one commit", async () => {
    await renderRoom()
    await pressButton(t('common.menu'))
    const menuModal = screen.UNSAFE_getByType(Modal).instance
    await pressButton('Report & block')
    expect(screen.UNSAFE_getByType(Modal).instance === menuModal).toBe(true)
  })

  test('closes the chat on thread:closed, and keeps its messages', async () => {
    await renderRoom()
    server.respond('GET /threads/{threadId}', createThread({ isClosed: true }))
    await performAction(() => getSocket().receive('thread:closed', { threadId: THREAD_ID }))
    expect(screen.getByText(t('errors.thread_closed'))).toBeVisible()
    expect(queryButton(t('chat.send'))).toBeNull()
    expect(screen.getByText('Message 1')).toBeVisible()
  })
})

describe('a long history', () => {
  test('loads an older page on a scroll to the oldest message', async () => {
    serveRoom(createMessages(1, 60))
    await renderRoom()
    expect(screen.queryByText('Message 10')).toBeNull()
    await scrollList(4_200, 5_100)
    expect(screen.getByText('Message 10')).toBeVisible()
  })

  test('mounts a bounded number of its 5,000 messages', async () => {
    serveRoom(createMessages(1, 5_000), 5_000)
    await renderRoom()
    expect(screen.getByText('Message 5000')).toBeVisible()
    expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(30)
  })
})

describe('the chat list', () => {
  const thread = createThread({ lastMessage: createMessage(1), unreadCount: 4 })

  testLoadingStates({
    open: () => renderApp('/chat'),
    route: 'GET /threads',
    body: createPage([thread]),
    expectedText: 'Message 1',
  })

  test('says when there is no chat', async () => {
    server.respond('GET /threads', createPage())
    await renderApp('/chat')
    expect(screen.getByText(t('chat.emptyTitle'))).toBeVisible()
  })

  test('updates the unread count on thread:updated', async () => {
    server.respond('GET /threads', createPage([createThread()]))
    await renderApp('/chat')
    server.respond('GET /threads', createPage([thread]))
    await performAction(() => getSocket().receive('thread:updated', { threadId: THREAD_ID }))
    expect(screen.getByText('4')).toBeVisible()
  })

  test('joins the room that is pressed', async () => {
    server.respond('GET /threads', createPage([thread]))
    await renderApp('/chat')
    await pressButton(OPERATOR.displayName)
    expect(getSocket().getPayloads('join')).toEqual([{ threadId: THREAD_ID }])
  })
})
