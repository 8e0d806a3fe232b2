import { expect } from '@playwright/test'
import { expectNoText, expectPush, expectText, HOUR_MS, test } from '../support/fixtures'
import { chooseOption, fillField, getButton, pressButton } from '../support/phone'

const PHOTO_PATH = 'mobile/assets/images/icon.png'

async function createStartedJob(market) {
  const client = await market.createClient('김소장')
  const operator = await market.createOperator('이기사')
  const order = await market.createAssignedOrder(client, operator)
  await market.advanceClockTo(Date.parse(order.startsAt) + 60_000)
  return { client, operator, order }
}

async function createJobRatedByClient(market, openApp) {
  const job = await createStartedJob(market)
  const page = await openApp(job.client, `/orders/${job.order.id}`)
  await pressButton(page, 'Confirm complete')
  await pressButton(page, 'Complete the job')
  await chooseOption(page, '5 stars')
  await page.getByRole('checkbox', { name: 'Skilled' }).click()
  await pressButton(page, 'Send rating')
  await expectText(page, 'Rating sent')
  return job
}

test('check 8: a third strike restricts the user for 7 days and blocks posting', async ({
  market,
  openApp,
}) => {
  const client = await market.createClient()
  const operator = await market.createOperator()
  const lateStart = { workDate: await market.getDate(0), startTime: '19:00' }
  for (let count = 0; count < 2; count++) {
    const struckOrder = await market.createAssignedOrder(client, operator, lateStart)
    await market.performAction(client, struckOrder, 'cancel', { reason: '일정 변경' })
  }
  const order = await market.createAssignedOrder(client, operator, lateStart)
  const endDay = new Date(await market.getDate(7)).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  })
  const page = await openApp(client, `/orders/${order.id}`)

  await pressButton(page, 'Cancel order')
  await expectText(
    page,
    `You will be restricted from posting, accepting and bidding until ${endDay}`,
  )
  await chooseOption(page, 'Weather')
  await pressButton(page, 'Yes, cancel it')
  await expectText(page, 'You cancelled this order')
  await pressButton(page, 'Back')

  await expectText(page, `Restricted until ${endDay}`)
  await expect(getButton(page, 'Post order')).toBeDisabled()
})

test('check 10: a rating is hidden from the operator until they rate too', async ({
  market,
  openApp,
}) => {
  const { operator, order } = await createJobRatedByClient(market, openApp)
  const page = await openApp(operator, `/orders/${order.id}`)
  await expectText(page, 'Hidden until you have both rated')
  await expectNoText(page, 'Skilled')

  await pressButton(page, 'Rate')
  await chooseOption(page, '4 stars')
  await pressButton(page, 'Send rating')

  await expect(page.getByRole('img', { name: '5 stars' })).toBeVisible()
})

test('check 10: a rating shows once 14 days have passed', async ({ market, openApp }) => {
  const { operator, order } = await createJobRatedByClient(market, openApp)

  await market.advanceClock(14 * 24 * HOUR_MS)

  await expectText(await openApp(operator, `/orders/${order.id}`), 'Skilled')
})

test('check 11: a licence that the admin verifies puts the badge on the bids', async ({
  market,
  openApp,
}) => {
  const client = await market.createClient()
  const operator = await market.createOperator()
  const order = await market.postUrgentOrder(client)
  await market.placeBid(operator, order, 700_000)
  const operatorPage = await openApp(operator, '/operator/licence')
  operatorPage.once('filechooser', (chooser) => chooser.setFiles(PHOTO_PATH))
  await pressButton(operatorPage, 'Choose a photo')
  await pressButton(operatorPage, 'Upload this photo')
  await expectText(operatorPage, 'We are checking your licence')
  const clientPage = await openApp(client, `/orders/${order.id}`)
  await expectText(clientPage, '₩700,000')
  await expectNoText(clientPage, 'Licensed')

  market.executeSql(
    `UPDATE operator_profiles SET licence_status = 'verified' WHERE user_id = '${operator.id}'`,
  )

  await clientPage.reload()
  await expectText(clientPage, 'Licensed')
})

test('a file that is not an image is refused as a licence', async ({ market, openApp }) => {
  const page = await openApp(await market.createOperator(), '/operator/licence')
  const file = { name: 'licence.png', mimeType: 'image/png', buffer: Buffer.from('not an image') }
  page.once('filechooser', (chooser) => chooser.setFiles(file))
  await pressButton(page, 'Choose a photo')

  await pressButton(page, 'Upload this photo')

  await expectText(page, 'This file is not a photo we can read')
})

test('the client sees the dispute of their no-show report', async ({ market, openApp }) => {
  const { client, operator, order } = await createStartedJob(market)
  const clientPage = await openApp(client, `/orders/${order.id}`)
  await pressButton(clientPage, 'Report a no-show')
  await pressButton(clientPage, 'Send report')
  await expectPush(market, operator, 'no_show_reported')
  const operatorPage = await openApp(operator, `/orders/${order.id}`)

  await pressButton(operatorPage, 'Dispute')
  await fillField(operatorPage, 'What happened?', '현장에 아무도 없었어요')
  await pressButton(operatorPage, 'Send dispute')

  await expectText(clientPage, '현장에 아무도 없었어요')
})

test('a job that completes by itself enters the work history', async ({ market, openApp }) => {
  const { client } = await createStartedJob(market)

  await market.advanceClock(33 * HOUR_MS)

  await expect(getButton(await openApp(client, '/history'), /₩650,000/)).toBeVisible()
})
