import {
  createAssignedJob,
  createCompletedJob,
  createReportedJob,
  createStartedJob,
  createUrgentOrder,
  FULL_TERMS,
  LONG_NAME,
  openOrder,
  signInClient,
  signInOperator,
} from './arrangements'
import { defineDataStates, defineScreenshot } from './capture'
import { HOUR_MS } from '../support/Marketplace'
import { pressButton } from '../support/phone'

function createPressStep(key, values) {
  return (page, t) => pressButton(page, t(key, values))
}

/** Adds `step(marketplace, job)` to an arrangement. */
function extendJob(createJob, step) {
  return async (marketplace) => {
    const job = await createJob(marketplace)
    return { ...job, ...(await step(marketplace, job)) }
  }
}

async function createOpenOrder(marketplace) {
  const client = await signInClient(marketplace)
  const order = await marketplace.postOrder(client, FULL_TERMS)
  return { client, operator: await signInOperator(marketplace), order }
}

const createBidOrder = extendJob(createUrgentOrder, async (marketplace, { operator, order }) => {
  await marketplace.placeBid(operator, order, 720_000)
  const senior = await marketplace.signIn('senior@example.com')
  await marketplace.placeBid(senior, order, 750_000, '브레이커 달고 바로 출발할 수 있습니다.')
  await marketplace.placeBid(await marketplace.createOperator(LONG_NAME), order, 780_000)
})
async function createMonthlyOrder(marketplace) {
  const client = await signInClient(marketplace)
  const operator = await signInOperator(marketplace)
  const order = await marketplace.postMonthlyOrder(client, { bucketClass: '1.0', ...FULL_TERMS })
  await marketplace.placeBid(operator, order, 13_500_000)
  await marketplace.placeBid(await marketplace.signIn('senior@example.com'), order, 14_000_000)
  return { client, operator, order }
}

const createStartedMonthlyJob = extendJob(
  createMonthlyOrder,
  async (marketplace, { client, operator, order }) => {
    const [bid] = (await marketplace.request(client, 'GET', `/orders/${order.id}/bids`)).items
    await marketplace.performAction(client, order, 'choose', {
      bidId: bid.id,
      amountKrw: bid.amountKrw,
    })
    await marketplace.advanceClockTo(Date.parse(order.startsAt) + 50 * HOUR_MS)
    const record = { workDate: order.workDate, hours: 8 }
    await marketplace.performAction(operator, order, 'work-records', record)
    await marketplace.performAction(client, order, `work-records/${order.workDate}/confirm`, record)
  },
)
const createLostBid = extendJob(createBidOrder, async (marketplace, { client, order }) => {
  const [, bid] = (await marketplace.request(client, 'GET', `/orders/${order.id}/bids`)).items
  await marketplace.performAction(client, order, 'choose', {
    bidId: bid.id,
    amountKrw: bid.amountKrw,
  })
})
const createTakenOrder = extendJob(createAssignedJob, async (marketplace) => ({
  operator: await marketplace.createOperator(),
}))
const createHandover = extendJob(createAssignedJob, async (marketplace, { operator, order }) => {
  const handover = await marketplace.performAction(operator, order, 'handover', {
    priceKrw: 600_000,
  })
  await marketplace.performAction(await marketplace.createOperator('최기사'), handover, 'accept')
})
const createCancelledJob = extendJob(
  createAssignedJob,
  async (marketplace, { operator, order }) => {
    await marketplace.performAction(operator, order, 'cancel', { reason: '장비 문제' })
  },
)
const createRecordedJob = extendJob(createStartedJob, async (marketplace, { operator, order }) => {
  const record = { workDate: order.workDate, hours: 8.5, note: '배수관 터파기 30m, 연장 30분' }
  await marketplace.performAction(operator, order, 'work-records', record)
})
const createDisputedJob = extendJob(createReportedJob, async (marketplace, { operator, order }) => {
  const reason = '6시 50분에 도착했는데 현장에 아무도 없었어요.'
  await marketplace.performAction(operator, order, 'no-show/dispute', { reason })
})
const createUpheldNoShow = extendJob(createReportedJob, async (marketplace) => {
  await marketplace.advanceClock(24 * HOUR_MS)
})
const createRatedJob = extendJob(
  createCompletedJob,
  async (marketplace, { client, operator, order }) => {
    await marketplace.performAction(client, order, 'ratings', {
      stars: 5,
      tags: ['on_time', 'skilled'],
    })
    await marketplace.performAction(operator, order, 'ratings', {
      stars: 4,
      tags: ['paid_promptly'],
    })
  },
)
const createExpiredOrder = extendJob(createOpenOrder, (marketplace, { order }) =>
  marketplace.advanceClockTo(order.startsAt),
)

defineScreenshot('order-open-client', openOrder('client', createOpenOrder))
defineScreenshot(
  'order-raise-sheet',
  openOrder('client', createOpenOrder),
  createPressStep('raisePrice.open'),
)
defineScreenshot(
  'order-cancel-sheet',
  openOrder('client', createOpenOrder),
  createPressStep('cancel.open'),
)
defineScreenshot('order-open-operator', openOrder('operator', createOpenOrder))
defineScreenshot('order-open-operator-end', openOrder('operator', createOpenOrder))
defineDataStates('order', openOrder('operator', createOpenOrder), /^\/orders\/[^/]+$/)
defineScreenshot(
  'order-accept-sheet',
  openOrder('operator', createOpenOrder),
  createPressStep('accept.open'),
)
defineScreenshot('order-taken', openOrder('operator', createTakenOrder))

defineScreenshot('bids-waiting', openOrder('client', createUrgentOrder))
defineScreenshot('bids', openOrder('client', createBidOrder))
defineScreenshot('bids-end', openOrder('client', createBidOrder))
defineScreenshot(
  'bids-choose-sheet',
  openOrder('client', createBidOrder),
  createPressStep('bids.chooseOperator', { name: '이기사' }),
)
defineScreenshot(
  'bid-sheet',
  openOrder('operator', createUrgentOrder),
  createPressStep('bids.place'),
)
defineScreenshot('bid-placed', openOrder('operator', createBidOrder))
defineScreenshot(
  'bid-withdraw-sheet',
  openOrder('operator', createBidOrder),
  createPressStep('bids.withdraw'),
)
defineScreenshot('bid-lost', openOrder('operator', createLostBid))

defineScreenshot('monthly-bids', openOrder('client', createMonthlyOrder))
defineScreenshot('monthly-bid-placed', openOrder('operator', createMonthlyOrder))
defineScreenshot(
  'monthly-bid-sheet',
  openOrder('operator', createMonthlyOrder),
  createPressStep('bids.edit'),
)

defineScreenshot('job-client', openOrder('client', createAssignedJob))
defineScreenshot('job-operator', openOrder('operator', createAssignedJob))
defineScreenshot('job-operator-end', openOrder('operator', createAssignedJob))
defineScreenshot(
  'job-directions-sheet',
  openOrder('operator', createAssignedJob),
  createPressStep('directions.open'),
)
defineScreenshot(
  'job-handover-sheet',
  openOrder('operator', createAssignedJob),
  createPressStep('handover.open'),
)
defineScreenshot('job-handed-over-client', openOrder('client', createHandover))
defineScreenshot('job-handed-over-operator', openOrder('operator', createHandover))
defineScreenshot('job-cancelled', openOrder('client', createCancelledJob))

defineScreenshot('order-expired', openOrder('client', createExpiredOrder))
defineScreenshot('job-in-progress', openOrder('client', createStartedJob))
defineScreenshot(
  'job-strike-sheet',
  openOrder('client', createStartedJob),
  createPressStep('cancel.open'),
)
defineScreenshot(
  'job-complete-sheet',
  openOrder('client', createStartedJob),
  createPressStep('complete.open'),
)
defineScreenshot(
  'no-show-sheet',
  openOrder('client', createStartedJob),
  createPressStep('noShow.open'),
)
defineScreenshot('no-show-pending-client', openOrder('client', createReportedJob))
defineScreenshot('no-show-pending-operator', openOrder('operator', createReportedJob))
defineScreenshot(
  'no-show-dispute-sheet',
  openOrder('operator', createReportedJob),
  createPressStep('noShow.dispute'),
)
defineScreenshot('no-show-disputed', openOrder('client', createDisputedJob))
defineScreenshot('no-show-upheld', openOrder('operator', createUpheldNoShow))
defineScreenshot('job-completed', openOrder('operator', createCompletedJob))
defineScreenshot('job-rated', openOrder('operator', createRatedJob))
defineScreenshot('rate', openOrder('client', createCompletedJob, '/rate'), async (page, t) => {
  await page.getByRole('radio', { name: t('rating.stars', { count: 4 }) }).click()
  await page.getByRole('checkbox', { name: t('rating.tags.on_time') }).click()
})

defineScreenshot('work-record-empty', openOrder('operator', createStartedJob, '/work-record'))
defineScreenshot(
  'work-record-monthly',
  openOrder('operator', createStartedMonthlyJob, '/work-record'),
)
defineScreenshot('work-record', openOrder('client', createRecordedJob, '/work-record'))
defineScreenshot(
  'work-record-edit-sheet',
  openOrder('operator', createRecordedJob, '/work-record'),
  createPressStep('workRecord.edit'),
)
defineScreenshot(
  'work-record-confirm-sheet',
  openOrder('client', createRecordedJob, '/work-record'),
  createPressStep('workRecord.review'),
)

defineScreenshot(
  'work-record-document',
  openOrder('client', createRecordedJob, '/work-record'),
  async (page, t) => {
    const documentOpened = page.waitForEvent('popup')
    await pressButton(page, t('workRecord.share'))
    const documentPage = await documentOpened
    await documentPage.getByRole('heading').waitFor()
    await page.setContent(await documentPage.content())
  },
)

defineScreenshot(
  'post-urgent-too-late',
  async (marketplace) => {
    await marketplace.advanceToTimeOfDay('22:45')
    return { user: await marketplace.createClient(), path: '/post/type' }
  },
  (page, t) => page.getByRole('radio', { name: t('order.types.urgent.title') }).click(),
)
