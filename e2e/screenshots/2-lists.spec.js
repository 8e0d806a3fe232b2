import {
  createAssignedJob,
  LONG_NAME,
  openAsClient,
  openAsNewClient,
  openAsNewOperator,
  openAsOperator,
  signInOperator,
} from './arrangements'
import { defineDataStates, defineScreenshot } from './capture'
import { pressButton } from '../support/phone'

function chooseChip(key) {
  return (page, t) => page.getByRole('radio', { name: t(key), exact: true }).click()
}

// Each list's route, whose account has data in it, and the request that it makes.
const LISTS = {
  home: ['/home', openAsClient, openAsNewClient, '/me/orders'],
  history: ['/history', openAsClient, openAsNewClient, '/me/work-history'],
  nearby: ['/nearby', openAsOperator, openAsNewOperator, '/orders/nearby'],
  jobs: ['/jobs', openAsOperator, openAsNewOperator, '/me/jobs'],
  earnings: ['/operator/history', openAsOperator, openAsNewOperator, '/me/work-history'],
  'chat-list': ['/chat', openAsOperator, openAsNewClient, '/threads'],
  notifications: ['/notifications', openAsClient, openAsNewClient, '/notifications'],
}

for (const [name, [path, openWithData, openEmpty, apiPath]] of Object.entries(LISTS)) {
  defineScreenshot(name, openWithData(path))
  defineScreenshot(`${name}-empty`, openEmpty(path))
  defineDataStates(name, openWithData(path), new RegExp(`^${apiPath}$`))
}

defineScreenshot('home-end', openAsClient('/home'))
defineScreenshot(
  'home-notifications-off',
  openAsNewClient('/home', { 'hansap.development.pushPermission': 'denied' }),
)
defineScreenshot('home-restricted', async (marketplace) => {
  const user = await marketplace.createClient()
  const end = await marketplace.getDate(7)
  marketplace.executeSql(`UPDATE users SET restricted_until = '${end}' WHERE id = '${user.id}'`)
  return { user, path: '/home' }
})
defineScreenshot('home-long-text', async (marketplace) => {
  const user = await marketplace.createClient()
  const operator = await marketplace.createOperator(LONG_NAME, '창원시 마산합포구 진동면 진동리')
  const siteAddress = '경상남도 창원시 마산합포구 진전면 오서리 1234-56'
  await marketplace.createAssignedOrder(user, operator, { siteAddress, priceKrw: 3_000_000 })
  await marketplace.postMonthlyOrder(user, { siteAddress, endDate: await marketplace.getDate(500) })
  return { user, path: '/home' }
})

defineScreenshot('nearby-no-yard', async (marketplace) => ({
  user: await marketplace.createClient('정기사', { activeRole: 'operator' }),
  path: '/nearby',
}))
defineScreenshot(
  'nearby-no-match',
  openAsNewOperator('/nearby'),
  chooseChip('order.types.urgent.name'),
)
defineScreenshot('nearby-machine-sheet', openAsOperator('/nearby'), (page, t) =>
  pressButton(page, t('order.machine')),
)
defineScreenshot(
  'jobs-bids',
  async (marketplace) => ({ user: await marketplace.signIn('senior@example.com'), path: '/jobs' }),
  chooseChip('jobs.bids.title'),
)
defineScreenshot('jobs-posted', openAsOperator('/jobs'), chooseChip('jobs.posted.title'))
defineScreenshot('jobs-past', openAsOperator('/jobs'), chooseChip('jobs.past.title'))
defineScreenshot(
  'earnings-unpaid',
  openAsOperator('/operator/history'),
  chooseChip('history.filters.unpaid'),
)
defineScreenshot('blocked-users-empty', openAsNewClient('/settings/blocked'))

async function openSeededRoom(marketplace) {
  const user = await signInOperator(marketplace)
  const { items } = await marketplace.request(user, 'GET', '/threads')
  return { user, path: `/chat/${items.find((thread) => thread.lastMessage).id}` }
}

defineScreenshot('chat-room', openSeededRoom)
defineDataStates('chat-room', openSeededRoom, /\/messages$/)
defineScreenshot('chat-room-menu', openSeededRoom, (page, t) => pressButton(page, t('common.menu')))
defineScreenshot('chat-room-block-sheet', openSeededRoom, async (page, t) => {
  await pressButton(page, t('common.menu'))
  await pressButton(page, t('block.open'))
})
defineScreenshot('chat-room-failed', openSeededRoom, async (page, t) => {
  // A socket that loses every chat message, as a dying connection does.
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer()
    socket.onMessage((packet) =>
      packet.includes('"message"') ? socket.close() : server.send(packet),
    )
  })
  await page.reload()
  await pressButton(page, t('chat.quickReplies.operator.0'))
  await page.getByText(t('chat.statuses.failed')).waitFor()
})
defineScreenshot('chat-room-empty', async (marketplace) => {
  const { client, order } = await createAssignedJob(marketplace)
  return { user: client, path: `/chat/${order.threadId}` }
})
defineScreenshot('chat-room-closed', async (marketplace) => {
  const { client, operator, order } = await createAssignedJob(marketplace)
  await marketplace.request(client, 'POST', '/blocks', {
    blockedId: operator.id,
    reason: '거짓 정보',
  })
  return { user: client, path: `/chat/${order.threadId}` }
})
