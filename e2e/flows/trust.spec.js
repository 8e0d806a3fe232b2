import { expect } from '@playwright/test'
import { expectNoText, expectPush, expectText, test } from '../support/fixtures'
import { HOUR_MS, PHOTO_PATH } from '../support/Marketplace'
import { chooseOption, fillField, getButton, pressButton } from '../support/phone'

async function createJobRatedByClient(marketplace, openApp) {
  const job = await marketplace.createStartedJob()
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
  marketplace,
  openApp,
}) => {
  const client = await marketplace.createClient()
  const operator = await marketplace.createOperator()
  const lateStart = { workDate: await marketplace.getDate(0), startTime: '19:00' }
  for (let count = 0; count < 2; count++) {
    const cancelledOrder = await marketplace.createAssignedOrder(client, operator, lateStart)
    await marketplace.performAction(client, cancelledOrder, 'cancel', { reason: '일정 변경' })
  }
  const order = await marketplace.createAssignedOrder(client, operator, lateStart)
  const endDay = new Date(await marketplace.getDate(7)).toLocaleDateString('en-US', {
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
  marketplace,
  openApp,
}) => {
  const { operator, order } = await createJobRatedByClient(marketplace, openApp)
  const page = await openApp(operator, `/orders/${order.id}`)
  await expectText(page, 'Hidden until you have both rated')
  await expectNoText(page, 'Skilled')

  await pressButton(page, 'Rate')
  await chooseOption(page, '4 stars')
  await pressButton(page, 'Send rating')

  await expect(page.getByRole('img', { name: '5 stars' })).toBeVisible()
})

test('check 10: a rating shows once 14 days have passed', async ({ marketplace, openApp }) => {
  const { operator, order } = await createJobRatedByClient(marketplace, openApp)

  await marketplace.advanceClock(14 * 24 * HOUR_MS)

  await expectText(await openApp(operator, `/orders/${order.id}`), 'Skilled')
})

test('check 11: a licence that the admin verifies puts the badge on the bids', async ({
  marketplace,
  openApp,
}) => {
  const client = await marketplace.createClient()
  const operator = await marketplace.createOperator()
  const order = await marketplace.postUrgentOrder(client)
  await marketplace.placeBid(operator, order, 700_000)
  const operatorPage = await openApp(operator, '/operator/licence')
  operatorPage.once('filechooser', (chooser) => chooser.setFiles(PHOTO_PATH))
  await pressButton(operatorPage, 'Choose a photo')
  await pressButton(operatorPage, 'Upload this photo')
  await expectText(operatorPage, 'We are checking your licence')
  const clientPage = await openApp(client, `/orders/${order.id}`)
  await expectText(clientPage, '₩700,000')
  await expectNoText(clientPage, 'Licensed')

  marketplace.executeSql(
    `UPDATE operator_profiles SET licence_status = 'verified' WHERE user_id = '${operator.id}'`,
  )

  await clientPage.reload()
  await expectText(clientPage, 'Licensed')
})

test('a file that is not an image is refused as a licence', async ({ marketplace, openApp }) => {
  const page = await openApp(await marketplace.createOperator(), '/operator/licence')
  const file = { name: 'licence.png', mimeType: 'image/png', buffer: Buffer.from('not an image') }
  page.once('filechooser', (chooser) => chooser.setFiles(file))
  await pressButton(page, 'Choose a photo')

  await pressButton(page, 'Upload this photo')

  await expectText(page, 'This file is not a photo we can read')
})

test('the client sees the dispute of their no-show report', async ({ marketplace, openApp }) => {
  const { client, operator, order } = await marketplace.createStartedJob()
  const clientPage = await openApp(client, `/orders/${order.id}`)
  await pressButton(clientPage, 'Report a no-show')
  await pressButton(clientPage, 'Send report')
  await expectPush(marketplace, operator, 'no_show_reported')
  const operatorPage = await openApp(operator, `/orders/${order.id}`)

  await pressButton(operatorPage, 'Dispute')
  await fillField(operatorPage, 'What happened?', '현장에 아무도 없었어요')
  await pressButton(operatorPage, 'Send dispute')

  await expectText(clientPage, '현장에 아무도 없었어요')
})

test('a job that completes by itself enters the work history', async ({ marketplace, openApp }) => {
  const { client } = await marketplace.createStartedJob()

  await marketplace.advanceClock(33 * HOUR_MS)

  await expect(getButton(await openApp(client, '/history'), /₩650,000/)).toBeVisible()
})
