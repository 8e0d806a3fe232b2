import { screen } from '@testing-library/react-native'
import { createAssignedOrder, createClientAccount, createOrder, NOW } from '@/testing/factories'
import { getButton, t } from '@/testing/interactions'
import { renderOrder } from '@/testing/renderOrder'
import { getPrimaryAction } from './PrimaryAction'

const disputedOrder = createAssignedOrder({
  state: 'in_progress',
  allowedActions: ['cancel', 'chat', 'complete'],
  noShowStatus: 'disputed',
  noShowReport: {
    status: 'disputed',
    createdAt: NOW.toISOString(),
    disputeDeadline: NOW.toISOString(),
    disputeReason: 'Nobody was there',
  },
})

test('completion, which withdraws a no-show report, is not the main action while one is open', () => {
  expect(getPrimaryAction(disputedOrder, 'poster')).toBe('chat')
})

test('a disputed report offers the client the cancellation and its deadline', async () => {
  await renderOrder(disputedOrder)
  expect(screen.getByText(t('noShow.cancelToday'), { exact: false })).toBeVisible()
  expect(getButton(t('noShow.cancel'))).toBeEnabled()
})

test('a party without a contact number is asked for one', async () => {
  await renderOrder(createAssignedOrder(), '', createClientAccount({ phone: null }))
  expect(screen.getByText(t('account.addPhone'))).toBeVisible()
})

test('the poster is reminded to report digging near gas lines', async () => {
  await renderOrder(createOrder())
  expect(screen.getByText(/EOCS, 1644-0001/)).toBeVisible()
})
