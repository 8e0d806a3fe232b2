import { screen } from '@testing-library/react-native'
import { createClientAccount, createOperatorAccount } from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { advanceTime, isSwitchOn, pickValue, setSwitch, t } from '@/testing/interactions'
import { renderApp } from '@/testing/renderApp'

const CHAT_LABEL = t('notificationSettings.chat.title')
const quietHours = { start: '22:00', end: '06:00' }

function renderSettings(account = createOperatorAccount({ quietHours })) {
  return renderApp('/settings/notifications', account)
}

test('sends only the changed toggle', async () => {
  await renderSettings()
  await setSwitch(CHAT_LABEL, false)
  expect(server.getBodies('PATCH /me')).toEqual([{ notifyChat: false }])
})

test('moves a switch at once, and back when the save fails', async () => {
  server.hold('PATCH /me')
  await renderSettings()
  await setSwitch(CHAT_LABEL, false)
  expect(isSwitchOn(CHAT_LABEL)).toBe(false)
  await advanceTime(15_000)
  expect(isSwitchOn(CHAT_LABEL)).toBe(true)
})

test('names each switch for the native screen reader', async () => {
  await renderSettings()
  // React Native's Switch does not translate aria-label, and the native view ignores it.
  expect(screen.getByLabelText(CHAT_LABEL)).toHaveProp('accessibilityLabel', CHAT_LABEL)
})

test('has no new-order settings for a client', async () => {
  await renderSettings(createClientAccount())
  expect(screen.getByText(CHAT_LABEL)).toBeVisible()
  expect(screen.queryByText(t('notificationSettings.new_orders.title'))).toBeNull()
})

test('saves the picked quiet hours', async () => {
  await renderSettings()
  await pickValue(t('notificationSettings.quietHours.start'), '21:30')
  expect(server.getBodies('PATCH /me')).toEqual([{ quietHours: { ...quietHours, start: '21:30' } }])
})

test('refuses quiet hours that start at their end', async () => {
  await renderSettings()
  await pickValue(t('notificationSettings.quietHours.start'), '06:00')
  expect(screen.getByText(t('notificationSettings.sameTimes'))).toBeVisible()
  expect(server.getRequests('PATCH /me')).toEqual([])
})
