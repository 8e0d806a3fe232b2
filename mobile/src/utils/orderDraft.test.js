import { createAssignedOrder, createOrder, NOW } from '@/testing/factories'
import { createEmptyDraft, createRepeatDraft, getTypeDefaults, toOrderInput } from './orderDraft'

const LATE_EVENING = new Date('2026-03-10T22:45:00+09:00')

describe('the default schedule', () => {
  test.each([
    ['10:00', '12:00'],
    ['10:20', '12:00'],
    ['10:21', '12:30'],
    ['22:25', '23:59'],
  ])('of an Urgent order at %s starts at %s', (timeOfDay, expectedStartTime) => {
    const now = new Date(`2026-03-10T${timeOfDay}:00+09:00`)
    expect(getTypeDefaults('urgent', now)).toMatchObject({
      workDate: '2026-03-10',
      startTime: expectedStartTime,
    })
  })

  test('of a Monthly order from 31 January ends on the last day of February', () => {
    expect(getTypeDefaults('monthly', new Date('2026-01-30T00:30:00+09:00'))).toMatchObject({
      workDate: '2026-01-31',
      endDate: '2026-02-28',
    })
  })
})

describe('a repeat draft', () => {
  const noShowOrder = createAssignedOrder({ noShowReport: { status: 'pending' } })

  test("keeps the order's details and moves it to tomorrow", () => {
    const details = {
      startTime: '08:30',
      undercarriage: 'tracked',
      attachments: ['grapple'],
      paymentTerm: 'same_day',
      description: 'Drain trench',
      accessNote: 'Blue gate',
    }
    const order = createOrder({ ...details, workDate: '2025-11-02' })
    expect(createRepeatDraft(order, NOW)).toMatchObject({ ...details, workDate: '2026-03-11' })
  })

  test.each([
    ['keeps its length', '2025-06-01', '2025-08-30', '2026-06-09'],
    ['lasts a month even if February was shorter', '2026-02-01', '2026-03-01', '2026-04-11'],
  ])('of a Monthly order %s', (_rule, workDate, endDate, expectedEndDate) => {
    const order = createOrder({ type: 'monthly', workDate, endDate })
    expect(createRepeatDraft(order, NOW).endDate).toBe(expectedEndDate)
  })

  test('is Urgent after a no-show', () => {
    expect(createRepeatDraft(noShowOrder, NOW).type).toBe('urgent')
  })

  test('is General after a no-show once no Urgent order is possible', () => {
    expect(createRepeatDraft(noShowOrder, LATE_EVENING).type).toBe('general')
  })

  test("takes an Urgent order's winning bid as its price", () => {
    const order = createOrder({ type: 'urgent', priceKrw: null, agreedPriceKrw: 650_000 })
    expect(createRepeatDraft(order, LATE_EVENING).priceKrw).toBe(650_000)
  })
})

test('the request drops a price that was typed before a change of type', () => {
  const draft = { ...createEmptyDraft(NOW), type: 'urgent', priceKrw: 400_000 }
  expect(toOrderInput(draft).priceKrw).toBeNull()
})
