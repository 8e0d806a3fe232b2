import { screen } from '@testing-library/react-native'
import {
  createId,
  createJob,
  createOffer,
  createOperatorAccount,
  ORDER_ID,
  THREAD_ID,
} from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { performAction, pressButton, suspendApp, t } from '@/testing/interactions'
import { adapters, renderApp, restartApp } from '@/testing/renderApp'
import { serveRoom } from '@/testing/renderRoom'

const TOKEN_ROUTE = 'PUT /device-tokens'
const newOrderPush = { kind: 'new_order', role: 'operator', orderId: ORDER_ID }
const operatorInClientRole = createOperatorAccount({ activeRole: 'client' })

function tapPush(data) {
  return performAction(() => adapters.push.emitTap(data))
}

describe('registration', () => {
  test('sends the device token', async () => {
    await renderApp('/')
    expect(server.getBodies(TOKEN_ROUTE)).toEqual([{ token: 'device-token', platform: 'android' }])
  })

  test('sends a renewed token', async () => {
    await renderApp('/')
    await performAction(() =>
      adapters.push.emitTokenChange({ token: 'renewed', platform: 'android' }),
    )
    expect(server.getBodies(TOKEN_ROUTE).at(-1).token).toBe('renewed')
  })

  test('is repeated on a return to the foreground', async () => {
    server.dropConnection(TOKEN_ROUTE)
    await renderApp('/')
    await suspendApp(1_000)
    expect(server.getRequests(TOKEN_ROUTE)).toHaveLength(2)
  })

  test("creates the server's four channels", async () => {
    await renderApp('/')
    const [channels] = adapters.push.createChannels.mock.lastCall
    expect(channels.map(({ id }) => id).sort()).toEqual([
      'bids',
      'chat',
      'new_orders',
      'order_updates',
    ])
  })

  test('shows the system prompt once per install', async () => {
    adapters.push.permission = 'undetermined'
    await renderApp('/')
    await restartApp('/')
    expect(adapters.push.requestPermission).toHaveBeenCalledTimes(1)
  })
})

describe('a tap', () => {
  beforeEach(() => {
    server.respond('GET /orders/{orderId}', createOffer({ allowedActions: ['accept'] }))
  })

  test('is two presses from an accepted order', async () => {
    server.respond('POST /orders/{orderId}/accept', createJob())
    await renderApp('/', createOperatorAccount())
    await tapPush(newOrderPush)
    await pressButton('Accept')
    await pressButton(t('accept.confirm'))
    expect(server.getRequests('POST /orders/{orderId}/accept')).toHaveLength(1)
  })

  test('switches to the role that the push was sent to', async () => {
    await renderApp('/', operatorInClientRole)
    await tapPush(newOrderPush)
    expect(screen).toHavePathname(`/orders/${ORDER_ID}`)
    await pressButton(t('common.back'))
    expect(screen).toHavePathname('/nearby')
  })

  test('opens the room of a chat message', async () => {
    serveRoom([])
    await renderApp('/')
    await tapPush({ kind: 'chat_message', role: 'client', orderId: ORDER_ID, threadId: THREAD_ID })
    expect(screen).toHavePathname(`/chat/${THREAD_ID}`)
  })

  test('adds no second copy of the screen that is already open', async () => {
    await renderApp('/', createOperatorAccount())
    await tapPush(newOrderPush)
    await tapPush(newOrderPush)
    await pressButton(t('common.back'))
    expect(screen).toHavePathname('/nearby')
  })

  test('does not carry an open sheet over to another order', async () => {
    const otherOffer = createOffer({ id: createId(1), allowedActions: ['accept'] })
    await renderApp('/', createOperatorAccount())
    await tapPush(newOrderPush)
    server.respond('GET /orders/{orderId}', otherOffer)
    await tapPush({ ...newOrderPush, orderId: otherOffer.id })
    await pressButton('Accept')
    server.hold('GET /orders/{orderId}')
    await tapPush(newOrderPush)
    expect(screen).toHavePathname(`/orders/${ORDER_ID}`)
    expect(screen.queryByText(t('accept.title'))).toBeNull()
  })

  test('opens its order from a cold start without a cache', async () => {
    adapters.push.launchData = newOrderPush
    await renderApp('/', createOperatorAccount())
    expect(screen).toHavePathname(`/orders/${ORDER_ID}`)
  })

  test('opens its order in the right role from a cold start with a cache', async () => {
    await renderApp('/', operatorInClientRole)
    adapters.push.launchData = newOrderPush
    await restartApp('/')
    expect(screen).toHavePathname(`/orders/${ORDER_ID}`)
    await pressButton(t('common.back'))
    expect(screen).toHavePathname('/nearby')
  })
})
