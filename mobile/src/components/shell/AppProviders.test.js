import { screen } from '@testing-library/react-native'
import { createOrder, createPage, ORDER_ID } from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { getSocket } from '@/testing/fakeSocket'
import { advanceTime, getButton, pressButton, setAppState, t } from '@/testing/interactions'
import { adapters, renderApp } from '@/testing/renderApp'

describe('a screen that throws', () => {
  const error = new Error('The map failed to render')

  beforeEach(() => {
    adapters.SiteMap = () => {
      throw error
    }
    server.respond('GET /me/orders', createPage([createOrder()]))
    server.respond('GET /orders/{orderId}', createOrder())
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {})
  })

  afterEach(() => console.error.mockRestore())

  test('is reported', async () => {
    await renderApp(`/orders/${ORDER_ID}`)
    expect(adapters.crashReporter.recordError).toHaveBeenCalledWith(error)
  })

  test('leads back to Home', async () => {
    await renderApp('/')
    await pressButton('₩400,000')
    await pressButton(t('crash.restart'))
    expect(getButton('Post order')).toBeVisible()
  })

  test('leads to Home even when a link to it launched the app', async () => {
    await renderApp(`/orders/${ORDER_ID}`)
    await pressButton(t('crash.restart'))
    expect(getButton('Post order')).toBeVisible()
  })
})

test('an unknown link leads to Home', async () => {
  await renderApp('/no/such/screen')
  await pressButton(t('common.goHome'))
  expect(screen).toHavePathname('/home')
})

test('a call times out at 15 seconds and offers a retry', async () => {
  server.hold('GET /orders/{orderId}')
  await renderApp(`/orders/${ORDER_ID}`)
  await advanceTime(14_800)
  expect(screen.getByLabelText(t('states.loading'))).toBeVisible()
  await advanceTime(200)
  expect(screen.getByText(t('errors.timeout'))).toBeVisible()
  expect(getButton(t('common.retry'))).toBeEnabled()
})

describe('the socket', () => {
  beforeEach(() => renderApp('/home'))

  test('connects with the session token', () => {
    expect(getSocket().options.auth).toEqual({ token: 'session-token' })
  })

  test('closes in the background', async () => {
    await setAppState('background')
    expect(getSocket().connected).toBe(false)
  })

  test('stays open under a system prompt', async () => {
    await setAppState('inactive')
    expect(getSocket().connected).toBe(true)
  })

  test('opens again in the foreground', async () => {
    await setAppState('background')
    await setAppState('active')
    expect(getSocket().connected).toBe(true)
  })
})
