import { screen } from '@testing-library/react-native'
import { createOperatorAccount, createSubscription } from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { chooseOption, getButton, pressButton, t } from '@/testing/interactions'
import { testLoadingStates } from '@/testing/loadingStates'
import { adapters, renderApp } from '@/testing/renderApp'

const RECEIPT_ROUTE = 'POST /subscription/receipts'
const START_LITE = t('subscription.start', { plan: 'Lite', price: '₩19,900' })

function renderSubscription() {
  return renderApp('/subscription', createOperatorAccount())
}

testLoadingStates({
  open: renderSubscription,
  route: 'GET /subscription',
  body: createSubscription(),
  expectedText: t('subscription.limit', { limit: 30 }),
})

test("sends the store's receipt for the chosen plan", async () => {
  server.respond(RECEIPT_ROUTE, createSubscription({ tier: 'vip', actionLimit: null }))
  await renderSubscription()
  await chooseOption('VIP')
  await pressButton(t('subscription.start', { plan: 'VIP', price: '₩49,900' }))
  expect(server.getBodies(RECEIPT_ROUTE)).toEqual([{ receipt: 'receipt-vip' }])
  expect(screen.getByText(t('subscription.started', { plan: 'VIP' }))).toBeVisible()
})

test('treats a cancelled purchase as no error', async () => {
  adapters.billing.purchase.mockResolvedValue(null)
  await renderSubscription()
  await pressButton(START_LITE)
  expect(server.getRequests(RECEIPT_ROUTE)).toEqual([])
  expect(screen.queryByText(t('errors.billing_failed'))).toBeNull()
})

test('says that the plan is unchanged after a store failure', async () => {
  adapters.billing.purchase.mockRejectedValue(new Error('The store is unreachable'))
  await renderSubscription()
  await pressButton(START_LITE)
  expect(screen.getByText(t('errors.billing_failed'))).toBeVisible()
})

test('explains a receipt that could not be verified yet', async () => {
  server.refuse(RECEIPT_ROUTE, 503, 'receipt_verifier_unavailable')
  await renderSubscription()
  await pressButton(START_LITE)
  expect(screen.getByText(t('errors.receipt_verifier_unavailable'))).toBeVisible()
})

test('sells nothing when billing is unavailable', async () => {
  adapters.billing.getPlans.mockResolvedValue([])
  await renderSubscription()
  expect(screen.getByText(t('subscription.unavailableTitle'))).toBeVisible()
  expect(getButton(START_LITE)).toBeDisabled()
})

test("restores the store account's receipt", async () => {
  adapters.billing.restore.mockResolvedValue(['earlier-receipt'])
  server.respond(RECEIPT_ROUTE, createSubscription({ tier: 'lite' }))
  await renderSubscription()
  await pressButton(t('subscription.restore'))
  expect(server.getBodies(RECEIPT_ROUTE)).toEqual([{ receipt: 'earlier-receipt' }])
})

test('says when there is nothing to restore', async () => {
  await renderSubscription()
  await pressButton(t('subscription.restore'))
  expect(screen.getByText(t('subscription.nothingToRestore'))).toBeVisible()
})

test("opens the store's management page", async () => {
  await renderSubscription()
  await pressButton(t('subscription.manage'))
  expect(adapters.billing.manage).toHaveBeenCalledTimes(1)
})
