import { expect } from '@playwright/test'
import { expectPush, expectText, test } from '../support/fixtures'
import { SITE_ADDRESS, YARD_ADDRESSES } from '../support/Marketplace'
import { chooseOption, fillField, getButton, openTab, pressButton, tapPush } from '../support/phone'
import { chooseMachine, chooseOrderType, submitOrder } from '../support/postingSteps'

async function signInWithCode(page, phoneNumber) {
  await fillField(page, 'Phone number', phoneNumber)
  await pressButton(page, 'Send code')
  const [code] = (await page.getByTestId('system-notice').textContent()).match(/\d{6}/)
  await fillField(page, '6-digit code', code)
}

test('check 1: a new client posts a General order, and an operator 10 km away gets a push', async ({
  marketplace,
  openApp,
}) => {
  const operator = await marketplace.createOperator('이기사', YARD_ADDRESSES.km10)
  const page = await openApp(null)
  await signInWithCode(page, '010 4321 0001')
  await fillField(page, 'Display name', '김소장')
  await pressButton(page, 'Get started')
  await expectText(page, 'No orders yet. Post your first one.')

  await chooseOrderType(page, 'General')
  await chooseMachine(page, '400,000')
  await submitOrder(page)
  await expectText(page, 'Looking for an operator')
  await pressButton(page, 'Back')

  await expect(page.getByRole('heading', { name: 'Open' })).toBeVisible()
  await expect(getButton(page, /₩400,000.*Tomorrow 7:00 AM/)).toBeVisible()
  await expectPush(marketplace, operator, 'new_order')
})

test('check 2: of two operators who accept at once, one wins and one sees "Already taken"', async ({
  marketplace,
  openApp,
}) => {
  const order = await marketplace.postOrder(await marketplace.createClient())
  const pages = []
  for (const name of ['이기사', '박기사']) {
    const page = await openApp(await marketplace.createOperator(name), `/orders/${order.id}`)
    await pressButton(page, 'Accept')
    pages.push(page)
  }

  await Promise.all(pages.map((page) => pressButton(page, 'Accept and take the job')))

  const outcomes = await Promise.all(
    pages.map((page) =>
      page.getByRole('heading', { name: /Dispatch confirmed|Already taken/ }).textContent(),
    ),
  )
  expect(outcomes.sort()).toEqual(['Already taken', 'Dispatch confirmed'])
})

test('a new operator sets a yard and sees orders nearest first', async ({
  marketplace,
  openApp,
}) => {
  const client = await marketplace.createClient()
  await marketplace.postOrder(client, { siteAddress: YARD_ADDRESSES.km25, priceKrw: 700_000 })
  await marketplace.postOrder(client, { priceKrw: 600_000 })
  const page = await openApp(null)
  await signInWithCode(page, '010-4321-0002')
  await chooseOption(page, 'I am an operator')
  await fillField(page, 'Display name', '정기사')
  await pressButton(page, 'Get started')

  await pressButton(page, 'Set your yard')
  await fillField(page, 'Yard address', '포곡읍 둔전')
  await pressButton(page, /둔전리/)
  await fillField(page, 'Years of experience', '5')
  await pressButton(page, 'Save')

  await expect(page.getByRole('button', { name: /per day/ })).toHaveText([/₩600,000/, /₩700,000/])
})

test('an operator accepts in two taps from a push', async ({ marketplace, openApp }) => {
  const client = await marketplace.createClient()
  const page = await openApp(await marketplace.createOperator())
  await expectText(page, 'No orders nearby right now')
  await marketplace.postOrder(client)

  await tapPush(page, 'New General order')
  await pressButton(page, 'Accept')
  await pressButton(page, 'Accept and take the job')

  await expectText(page, 'Dispatch confirmed')
})

test('an unknown address is refused, and the draft can be corrected', async ({
  marketplace,
  openApp,
}) => {
  const page = await openApp(await marketplace.createClient())
  await chooseOrderType(page, 'General')
  await chooseMachine(page, '500000')
  await fillField(page, 'Work description', '마당 정리')
  await submitOrder(page, '없는동네 123')
  await expectText(page, 'Address not found, refine it')

  await submitOrder(page, SITE_ADDRESS)

  await expectText(page, 'Looking for an operator')
  await expectText(page, '마당 정리')
})

test('a retry after a lost response posts one order', async ({ marketplace, openApp }) => {
  const client = await marketplace.createClient()
  const page = await openApp(client)
  await page.route(
    `${marketplace.apiUrl}/orders`,
    async (route) => {
      await route.fetch()
      await route.abort()
    },
    { times: 1 },
  )
  await chooseOrderType(page, 'General')
  await chooseMachine(page, '500000')
  await submitOrder(page)
  await expectText(page, 'Could not reach the server')

  await pressButton(page, 'Post this order')

  await expectText(page, 'Looking for an operator')
  expect((await marketplace.request(client, 'GET', '/me/orders')).items).toHaveLength(1)
})

test('an operator adds a machine, which shows under its trade name', async ({
  marketplace,
  openApp,
}) => {
  const page = await openApp(await marketplace.createOperator())
  await openTab(page, 'Profile')
  await pressButton(page, 'Add machine')
  await fillField(page, 'Model', 'DX140W')
  await fillField(page, 'Year', '2022')
  await chooseOption(page, 'Wheeled')

  await pressButton(page, 'Save')

  await expect(getButton(page, /0.6 m³ medium · 06W/)).toBeVisible()
})
