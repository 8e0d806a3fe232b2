import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render } from '@testing-library/react-native'
import { NativeDateTimePicker } from './NativeDateTimePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}))
jest.mock('@/src/components/common/Sheet', () => ({}))

const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() }

function openDialog(props) {
  render(<NativeDateTimePicker mode="date" value="2026-03-11" {...handlers} {...props} />)
  return DateTimePickerAndroid.open.mock.lastCall[0]
}

test("shows the Korean date and range unchanged in the device's zone", () => {
  expect(openDialog({ range: { minimum: '2026-03-10', maximum: '2027-03-10' } })).toMatchObject({
    value: new Date(2026, 2, 11),
    minimumDate: new Date(2026, 2, 10),
    maximumDate: new Date(2027, 2, 10),
  })
})

test('confirms the date that the dialog showed', () => {
  openDialog().onValueChange({}, new Date(2026, 2, 31, 23, 30))
  expect(handlers.onConfirm).toHaveBeenCalledWith('2026-03-31')
})

test('confirms a time in 24-hour form', () => {
  openDialog({ mode: 'time', value: '07:00' }).onValueChange({}, new Date(2026, 2, 11, 13, 5))
  expect(handlers.onConfirm).toHaveBeenCalledWith('13:05')
})

test.each(['onDismiss', 'onError'])("ends on the dialog's %s", (callbackName) => {
  openDialog()[callbackName]()
  expect(handlers.onDismiss).toHaveBeenCalledTimes(1)
})

test('opens one dialog however often it renders', () => {
  const { rerender } = render(<NativeDateTimePicker mode="time" value="07:00" {...handlers} />)
  rerender(<NativeDateTimePicker mode="time" value="07:00" {...handlers} onConfirm={jest.fn()} />)
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
})
