import { addToDate, combineKoreanTime, getKoreanDate, getKoreanTimeOfDay } from './koreanTime'

test('the test device is not in Korean time or UTC', () => {
  expect(new Date('2026-01-15T00:00:00Z').getHours()).toBe(16)
})

test.each([
  ['2026-03-10T14:59:59.999Z', '2026-03-10', '23:59'],
  ['2026-03-10T15:00:00Z', '2026-03-11', '00:00'],
  ['2026-12-31T15:00:00.000001Z', '2027-01-01', '00:00'],
])('%s is %s %s in Korea', (instant, expectedDate, expectedTime) => {
  expect([getKoreanDate(instant), getKoreanTimeOfDay(instant)]).toEqual([
    expectedDate,
    expectedTime,
  ])
})

test('a 07:00 start is on the previous day in UTC', () => {
  expect(combineKoreanTime('2026-03-11', '07:00')).toEqual(new Date('2026-03-10T22:00:00Z'))
})

test.each([
  ['2026-01-31', { months: 1 }, '2026-02-28'],
  ['2028-01-31', { months: 1 }, '2028-02-29'],
  ['2028-02-29', { years: 1 }, '2029-02-28'],
  ['2026-12-31', { days: 1 }, '2027-01-01'],
])('%s plus %j is %s', (date, duration, expectedDate) => {
  expect(addToDate(date, duration)).toBe(expectedDate)
})

test("adding a day is unaffected by the device's daylight saving time", () => {
  expect(addToDate('2026-03-08', { days: 1 })).toBe('2026-03-09')
  expect(addToDate('2026-11-01', { days: 1 })).toBe('2026-11-02')
})
