import { fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import { pressButton, t } from '@/testing/interactions'
import { NativeDateTimePicker } from './NativeDateTimePicker'

const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() }

function openPicker(props) {
  renderRouter({
    index: () => <NativeDateTimePicker mode="date" value="2026-03-11" {...handlers} {...props} />,
  })
}

function getNativePicker() {
  return screen.UNSAFE_getByType('RNDateTimePicker')
}

function setPickerDate(date) {
  fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp: date.getTime() } })
}

test("shows the Korean date unchanged in the device's zone", () => {
  openPicker()
  expect(getNativePicker().props.date).toBe(new Date(2026, 2, 11).getTime())
})

test('confirms only the last change, on the button', async () => {
  openPicker({ mode: 'time', value: '07:00' })
  setPickerDate(new Date(2026, 2, 11, 8, 0))
  setPickerDate(new Date(2026, 2, 11, 13, 30))
  await pressButton(t('common.confirm'))
  expect(handlers.onConfirm.mock.calls).toEqual([['13:30']])
})

test('confirms the date that it shows for a value outside the range', async () => {
  openPicker({ range: { minimum: '2026-05-01', maximum: '2027-05-01' } })
  await pressButton(t('common.confirm'))
  expect(handlers.onConfirm).toHaveBeenCalledWith('2026-05-01')
})

test('drops a change when it is closed', async () => {
  openPicker()
  setPickerDate(new Date(2026, 2, 20))
  await pressButton(t('common.close'))
  expect(handlers.onDismiss).toHaveBeenCalledTimes(1)
  expect(handlers.onConfirm).not.toHaveBeenCalled()
})
