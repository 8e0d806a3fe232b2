import { screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { createMessage, createThread, OPERATOR, THREAD_ID } from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { advanceTime, performAction, pressButton, t, typeText } from '@/testing/interactions'
import { restartApp } from '@/testing/renderApp'
import { renderRoom, serveRoom } from '@/testing/renderRoom'

const ROOM_PATH = `/chat/${THREAD_ID}`
const CACHE_WRITE_MS = 2_000

test('erases the cached messages of a counterpart who has deleted their account', async () => {
  serveRoom([createMessage(1, { senderId: OPERATOR.id, text: 'Account 110-222-333' })])
  await renderRoom()
  expect(screen.getByText('Account 110-222-333')).toBeVisible()
  await advanceTime(CACHE_WRITE_MS)
  serveRoom([])
  const counterpart = { ...OPERATOR, displayName: null }
  server.respond('GET /threads/{threadId}', createThread({ counterpart, isClosed: true }))

  await restartApp(ROOM_PATH)

  expect(screen.queryByText('Account 110-222-333')).toBeNull()
})

test('keeps unsent text when the user leaves the room and returns', async () => {
  serveRoom([])
  await renderRoom()
  await typeText(t('chat.placeholder'), 'The gate is')
  await pressButton(t('common.back'))

  await performAction(() => router.push(ROOM_PATH))

  expect(screen.getByLabelText(t('chat.placeholder'))).toHaveDisplayValue('The gate is')
})
