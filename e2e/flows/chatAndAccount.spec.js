import { expect } from '@playwright/test'
import { expectNoText, expectText, test } from '../support/fixtures'
import { chooseOption, fillField, getButton, openTab, pressButton, tapPush } from '../support/phone'

async function sendMessage(page, text) {
  await fillField(page, 'Message', text)
  await pressButton(page, 'Send')
}

/** Starts the app again with no network, as far as the app can tell. */
async function restartOffline(page, marketplace) {
  await page.route(`${marketplace.apiUrl}/**`, (route) => route.abort())
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }))
  await page.reload()
}

function readCache(page) {
  return page.evaluate(() => localStorage.getItem('hansap.cache') ?? '')
}

test('check 9: Report & block closes the chat for both and hides the orders of the blocked user', async ({
  marketplace,
  openApp,
}) => {
  const { client, operator, order } = await marketplace.createJob()
  await marketplace.postOrder(client, { priceKrw: 880_000 })
  const clientPage = await openApp(client, `/chat/${order.threadId}`)
  const operatorPage = await openApp(operator)
  await expectText(operatorPage, '₩880,000')
  await sendMessage(clientPage, '빨리 오세요')
  await pressButton(operatorPage, 'Chat, 1 unread')
  await pressButton(operatorPage, /김소장.*빨리 오세요/)

  await pressButton(operatorPage, 'Menu')
  await pressButton(operatorPage, 'Report & block')
  await chooseOption(operatorPage, 'Abuse or threats')
  await pressButton(operatorPage, 'Block now')

  await expectText(operatorPage, 'This chat is closed')
  await expectText(clientPage, 'This chat is closed')
  await pressButton(operatorPage, 'Back')
  await pressButton(operatorPage, 'Back')
  await expectText(operatorPage, 'No orders nearby right now')
})

test('unblocking in Settings reopens the chat', async ({ marketplace, openApp }) => {
  const { client, operator, order } = await marketplace.createJob()
  await marketplace.request(operator, 'POST', '/blocks', { blockedId: client.id, reason: '오해' })
  const clientPage = await openApp(client, `/chat/${order.threadId}`)
  await expectText(clientPage, 'This chat is closed')
  const operatorPage = await openApp(operator, '/settings/blocked')

  await pressButton(operatorPage, 'Unblock')

  await expect(getButton(clientPage, 'Got it')).toBeEnabled()
})

test('a message sent while the recipient was offline arrives after the reconnect', async ({
  marketplace,
  openApp,
}) => {
  const { client, operator, order } = await marketplace.createJob()
  const clientPage = await openApp(client, `/chat/${order.threadId}`)
  const operatorPage = await openApp(operator, `/chat/${order.threadId}`)
  await expect(getButton(operatorPage, 'On my way')).toBeEnabled()
  await operatorPage.context().setOffline(true)
  await expect(getButton(operatorPage, 'On my way')).toBeDisabled()
  await sendMessage(clientPage, '대문은 열어 둘게요')

  await operatorPage.context().setOffline(false)

  await expect(operatorPage.getByTestId('message')).toHaveText([/대문은 열어 둘게요/])
})

test('a chat push opens the room and switches to the role of the job', async ({
  marketplace,
  openApp,
}) => {
  const { client, operator, order } = await marketplace.createJob()
  await marketplace.request(operator, 'PATCH', '/me', { activeRole: 'client' })
  const operatorPage = await openApp(operator)
  await expectText(operatorPage, 'No orders yet')
  await sendMessage(await openApp(client, `/chat/${order.threadId}`), '내일 뵙겠습니다')

  await tapPush(operatorPage, '내일 뵙겠습니다')

  await expect(operatorPage.getByTestId('message')).toHaveText([/내일 뵙겠습니다/])
  await pressButton(operatorPage, 'Back')
  await expect(operatorPage.getByRole('heading', { name: 'Nearby', exact: true })).toBeVisible()
})

test('an inbox entry opens its order', async ({ marketplace, openApp }) => {
  const { client } = await marketplace.createJob()
  const page = await openApp(client)

  await pressButton(page, 'Notifications, 1 unread')
  await pressButton(page, /Operator dispatched/)

  await expectText(page, 'Dispatch confirmed')
})

test('after a restart offline, Home shows its cached orders and posting is disabled', async ({
  marketplace,
  openApp,
}) => {
  const { client } = await marketplace.createJob()
  const page = await openApp(client)
  await expect.poll(() => readCache(page)).toContain('650000')

  await restartOffline(page, marketplace)

  await expectText(page, 'Offline')
  await expectText(page, '₩650,000')
  await expect(getButton(page, 'Post order')).toBeDisabled()
})

test('signing out revokes the session and erases the cache', async ({ marketplace, openApp }) => {
  const { client } = await marketplace.createJob()
  const page = await openApp(client)
  await expect.poll(() => readCache(page)).toContain('650000')
  await openTab(page, 'Settings')

  await pressButton(page, 'Sign out')
  await pressButton(page, 'Sign out')

  await expect(getButton(page, 'Send code')).toBeVisible()
  expect(await readCache(page)).toBe('')
  await expect(marketplace.request(client, 'GET', '/me')).rejects.toThrow('401')
})

test('a session that is revoked elsewhere ends in the open app', async ({
  marketplace,
  openApp,
}) => {
  const { client, order } = await marketplace.createJob()
  const page = await openApp(client, `/chat/${order.threadId}`)
  await expect(getButton(page, 'Got it')).toBeEnabled()

  await marketplace.request(client, 'DELETE', '/auth/sessions/current')

  await expect(getButton(page, 'Send code')).toBeVisible()
})

test('switching the role changes the tabs', async ({ marketplace, openApp }) => {
  const page = await openApp(await marketplace.createClient(), '/settings')

  await chooseOption(page, 'Operator')

  await expect(page.getByRole('tab')).toHaveText([/Nearby/, /My jobs/, /Profile/, /Settings/])
})

test('switching the language translates the app', async ({ marketplace, openApp }) => {
  const page = await openApp(await marketplace.createClient(), '/settings')

  await chooseOption(page, '한국어')

  await expect(page.getByRole('heading', { name: '설정' })).toBeVisible()
})

test('a deleted account stays in the history of the other party without its name', async ({
  marketplace,
  openApp,
}) => {
  const { client, operator, order } = await marketplace.createJob()
  await marketplace.advanceClockTo(Date.parse(order.startsAt) + 60_000)
  await marketplace.performAction(client, order, 'complete')
  const operatorPage = await openApp(operator, '/settings')

  await pressButton(operatorPage, 'Delete account')
  await pressButton(operatorPage, 'Delete for good')

  await expect(getButton(operatorPage, 'Send code')).toBeVisible()
  const clientPage = await openApp(client, `/orders/${order.id}`)
  await expectText(clientPage, 'Former member')
  await expectNoText(clientPage, '이기사')
})
