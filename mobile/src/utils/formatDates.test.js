import { i18n } from '@/src/config/i18n'
import {
  formatAge,
  formatCountdown,
  formatInstant,
  formatSchedule,
  formatTimestamp,
} from './formatDates'
import { syncServerClock } from './serverClock'

const order = { workDate: '2026-03-11', endDate: null, startTime: '07:00' }

// The device's clock stands still in another year, so only the server's time can be right.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2020-06-01T00:00:00Z') })
  syncServerClock('2026-03-10T10:00:00+09:00')
})

afterEach(() => i18n.changeLanguage('en'))

test.each([
  ['2026-03-10T23:59:59+09:00', 'Tomorrow 7:00 AM'],
  ['2026-03-11T00:00:00+09:00', 'Today 7:00 AM'],
  ['2026-03-09T12:00:00+09:00', 'Wed, Mar 11, 7:00 AM'],
  ['2025-12-01T12:00:00+09:00', 'Mar 11, 2026, 7:00 AM'],
])('at %s the schedule reads "%s"', (serverTime, expectedText) => {
  syncServerClock(serverTime)
  expect(formatSchedule(order)).toBe(expectedText)
})

test('a schedule reads in Korean', async () => {
  await i18n.changeLanguage('ko')
  expect(formatSchedule(order)).toBe('내일 오전 7:00')
})

test('a Monthly schedule gives both years when it ends in another year', () => {
  expect(formatSchedule({ ...order, endDate: '2027-01-05' })).toBe('Mar 11, 2026 – Jan 5, 2027')
})

test('a schedule, which every list row has, creates no Intl.DateTimeFormat', () => {
  const createFormat = jest.spyOn(Intl, 'DateTimeFormat')
  formatSchedule(order)
  expect(createFormat).not.toHaveBeenCalled()
  createFormat.mockRestore()
})

test("a Korean time that the device's zone skips is shown unchanged", () => {
  expect(formatInstant('2026-03-08T02:30:00+09:00', 'time')).toBe('2:30 AM')
})

test.each([
  ['2026-03-10T00:00:00+09:00', '12:00 AM'],
  ['2026-03-09T23:59:00+09:00', 'Yesterday'],
])('the timestamp of %s is "%s"', (instant, expectedText) => {
  expect(formatTimestamp(instant)).toBe(expectedText)
})

test.each([
  ['2026-03-10T10:00:05+09:00', 'Just now'],
  ['2026-03-10T09:00:01+09:00', '59 min ago'],
  ['2026-03-10T09:00:00+09:00', '1 hour ago'],
  ['2026-03-08T10:00:00+09:00', '2 days ago'],
])('the age of %s is "%s"', (instant, expectedText) => {
  expect(formatAge(instant)).toBe(expectedText)
})

test.each([
  [3_600_001, '1 hour'],
  [3_600_000, '60:00'],
  [61_000, '01:01'],
  [1, '00:01'],
  [-5_000, '00:00'],
])('a countdown of %i ms is "%s"', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText)
})
