import { createJob, NOW } from '@/testing/factories'
import { listWorkDays } from './workDays'

function listDates(overrides) {
  const job = createJob({ workDate: '2026-03-07', endDate: '2026-04-07', ...overrides })
  return listWorkDays(job, [], NOW).map((day) => day.workDate)
}

test('lists the days up to today in Korea, latest first', () => {
  expect(listDates()).toEqual(['2026-03-10', '2026-03-09', '2026-03-08', '2026-03-07'])
})

test('ends on the Korean day on which the job closed', () => {
  expect(listDates({ closedAt: '2026-03-07T15:30:00Z' })).toEqual(['2026-03-08', '2026-03-07'])
})

test('lists one day for a one-day job', () => {
  expect(listDates({ endDate: null })).toEqual(['2026-03-07'])
})

test('lists no day before the start', () => {
  expect(listDates({ workDate: '2026-03-11' })).toEqual([])
})
