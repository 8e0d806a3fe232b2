import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import {
  createClientAccount,
  createId,
  createMessage,
  createOffer,
  createOperatorAccount,
  createOrder,
  createPage,
  THREAD_ID,
} from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { getSocket } from '@/testing/fakeSocket'
import {
  advanceTime,
  performAction,
  pressButton,
  pullToRefresh,
  setOnline,
  t,
  typeText,
} from '@/testing/interactions'
import { adapters, renderApp, restartApp, serveAccount } from '@/testing/renderApp'
import { renderRoom, serveRoom } from '@/testing/renderRoom'

const ORDERS_ROUTE = 'GET /me/orders'
const nextAccount = createClientAccount({ id: createId(1), displayName: 'Lee' })

async function rejectSession() {
  server.refuse(ORDERS_ROUTE, 401, 'unauthenticated')
  await pullToRefresh()
}

async function signInAsNextAccount() {
  serveAccount(nextAccount)
  server.respond('POST /auth/codes', { challengeId: createId(2) })
  server.respond('POST /auth/sessions', { token: 'next-token', user: nextAccount })
  await typeText(t('signIn.sms.label'), '01011112222')
  await pressButton(t('signIn.sendCode'))
  await typeText(t('signIn.codeLabel'), '123456')
}

beforeEach(() => server.respond(ORDERS_ROUTE, createPage([createOrder()])))

describe('a stored session', () => {
  test('is sent as a bearer token', async () => {
    await renderApp('/')
    expect(server.getRequests('GET /me')[0].headers.Authorization).toBe('Bearer session-token')
  })

  test('leads to sign-in when it cannot be read', async () => {
    adapters.sessionStorage.load = () => Promise.reject(new Error('Could not decrypt the value'))
    await renderApp('/')
    expect(screen).toHavePathname('/sign-in')
  })

  test('ends when the server closes its socket and rejects it', async () => {
    await renderApp('/')
    server.refuse('GET /me', 401, 'unauthenticated')
    await performAction(() => getSocket().disconnect('io server disconnect'))
    expect(screen).toHavePathname('/sign-in')
  })
})

describe('a 401', () => {
  beforeEach(async () => {
    await renderApp('/home')
    await advanceTime(2_000)
    await rejectSession()
  })

  test('ends the session', async () => {
    expect(screen).toHavePathname('/sign-in')
    expect(await adapters.sessionStorage.load()).toBeNull()
  })

  test('closes the socket', () => {
    expect(getSocket().connected).toBe(false)
  })

  test('removes the delivered pushes', () => {
    expect(adapters.push.dismissAll).toHaveBeenCalled()
  })

  test('leaves no order in storage', async () => {
    await advanceTime(2_000)
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
    expect(JSON.stringify(entries)).not.toContain(createOrder().siteAddress)
  })
})

describe('the next account', () => {
  test("never sees the previous account's orders", async () => {
    await renderApp('/home')
    await rejectSession()
    server.hold(ORDERS_ROUTE)
    await signInAsNextAccount()
    expect(screen.getByLabelText(t('states.loading'))).toBeVisible()
    expect(screen.queryByText('₩400,000')).toBeNull()
  })

  test('does not load a cache that another account left in storage', async () => {
    await renderApp('/home')
    await adapters.sessionStorage.save({ token: 'next-token', userId: nextAccount.id })
    await restartApp('/home', { isOnline: false })
    expect(screen.getByText(t('states.noCacheTitle'))).toBeVisible()
  })

  test("is not signed out by a late 401 to the previous account's request", async () => {
    const release = server.hold('GET /threads/unread-count')
    server.refuse('GET /threads/unread-count', 401, 'unauthenticated')
    await renderApp('/home')
    await rejectSession()
    server.respond(ORDERS_ROUTE, createPage())
    server.hold('GET /threads/unread-count')
    await signInAsNextAccount()
    await performAction(release)
    expect(screen).toHavePathname('/home')
  })
})

describe('after a restart offline', () => {
  test('Home shows its orders with the time of the data', async () => {
    await renderApp('/home')
    await restartApp('/', { isOnline: false })
    expect(screen.getByText('₩400,000')).toBeVisible()
    expect(screen.getByText('Offline')).toBeVisible()
    expect(screen.getByText(t('states.lastUpdated', { time: '10:00 AM' }))).toBeVisible()
  })

  test('Nearby shows its orders', async () => {
    server.respond('GET /orders/nearby', createPage([createOffer()]))
    await renderApp('/nearby', createOperatorAccount())
    await restartApp('/', { isOnline: false })
    expect(screen.getByText('10 km')).toBeVisible()
  })

  test('a chat room shows its messages', async () => {
    serveRoom([createMessage(1)])
    await renderRoom()
    await restartApp(`/chat/${THREAD_ID}`, { isOnline: false })
    expect(screen.getByText('Message 1')).toBeVisible()
  })

  test('a list that was never loaded appears on reconnecting', async () => {
    server.respond('GET /threads', createPage())
    await renderApp('/home')
    await restartApp('/chat', { isOnline: false })
    expect(screen.getByText(t('states.noCacheTitle'))).toBeVisible()
    await setOnline(true)
    expect(screen.getByText(t('chat.emptyTitle'))).toBeVisible()
  })
})
