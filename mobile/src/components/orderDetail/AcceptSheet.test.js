import { act, fireEvent, screen } from '@testing-library/react-native'
import { createJob, createOffer, createOperatorAccount } from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import {
  advanceTime,
  getButton,
  pressButton,
  pressAndroidBack,
  queryButton,
  setOnline,
  t,
} from '@/testing/interactions'
import { testOnAndroid } from '@/testing/platformTests'
import { renderOrder, renderOrderAsOperator, serveOrderChange } from '@/testing/renderOrder'

const ACCEPT_ROUTE = 'POST /orders/{orderId}/accept'
const offer = createOffer({ allowedActions: ['accept'] })

async function openSheet(order = offer) {
  await renderOrderAsOperator(order)
  await pressButton('Accept')
}

beforeEach(() => serveOrderChange(ACCEPT_ROUTE, createJob()))

test('sends nothing before the confirmation', async () => {
  await openSheet()
  expect(screen.getByText(t('accept.title'))).toBeVisible()
  expect(server.getRequests(ACCEPT_ROUTE)).toEqual([])
})

test('turns the order into the job', async () => {
  await openSheet()
  await pressButton(t('accept.confirm'))
  expect(screen.getByText(t('order.headlines.assigned'))).toBeVisible()
  expect(screen.queryByText(t('accept.title'))).toBeNull()
})

test('says "Already taken" after a lost race, and removes the order', async () => {
  await openSheet()
  server.refuse(ACCEPT_ROUTE, 409, 'order_already_taken')
  server.refuse('GET /orders/{orderId}', 404, 'order_already_taken')
  await pressButton(t('accept.confirm'))
  expect(screen.getByRole('heading', { name: 'Already taken' })).toBeVisible()
  expect(queryButton('Accept')).toBeNull()
})

test('ignores a second press that precedes the next render', async () => {
  await openSheet()
  const button = getButton(t('accept.confirm'))
  act(() => {
    fireEvent.press(button)
    fireEvent.press(button)
  })
  await advanceTime()
  expect(server.getRequests(ACCEPT_ROUTE)).toHaveLength(1)
})

test('marks the button busy during the request', async () => {
  server.hold(ACCEPT_ROUTE)
  await openSheet()
  await pressButton(t('accept.confirm'))
  expect(getButton(t('accept.confirm'))).toBeBusy()
})

test('warns of an overlapping job without refusing', async () => {
  await openSheet({ ...offer, warnings: ['overlapping_job'] })
  expect(screen.getByText(t('order.warnings.overlapping_job'))).toBeVisible()
  expect(getButton(t('accept.confirm'))).toBeEnabled()
})

test('is disabled while offline', async () => {
  await renderOrderAsOperator(offer)
  await setOnline(false)
  expect(getButton('Accept')).toBeDisabled()
})

test('gives way to the banner for a restricted operator', async () => {
  const account = createOperatorAccount({ restrictedUntil: '2026-03-17T01:00:00Z' })
  await renderOrder(createOffer(), '', account)
  expect(screen.getByText(t('restriction.text'))).toBeVisible()
  expect(queryButton('Accept')).toBeNull()
})

testOnAndroid("closes on Android's back button", async () => {
  await openSheet()
  await pressAndroidBack()
  expect(screen.queryByText(t('accept.title'))).toBeNull()
})

testOnAndroid("shows the failure when Android's back is pressed during the request", async () => {
  server.hold(ACCEPT_ROUTE)
  await openSheet()
  await pressButton(t('accept.confirm'))
  await pressAndroidBack()
  await advanceTime(15_000)
  expect(screen.getByText(t('errors.timeout'))).toBeVisible()
})
