import { i18n } from '@/src/config/i18n'
import { createEmptyDraft } from './orderDraft'
import { isUrgentPossible, validateMachineStep, validateScheduleStep } from './orderValidation'
import { validateAmount, validateLength } from './validation'

/** The invalid fields of a valid draft with `changes`, at 10:00 on 30 January in Korea. */
function getInvalidFields(changes, now = new Date('2026-01-30T10:00:00+09:00')) {
  const draft = { ...createEmptyDraft(now), siteAddress: '둔전리 150', ...changes }
  const errors = validateScheduleStep(draft, now)
  return Object.keys(errors).filter((name) => errors[name])
}

describe('a General order', () => {
  test.each([
    ['2026-01-30', '10:01', []],
    ['2026-01-30', '10:00', ['startTime']],
    ['2026-01-29', '23:00', ['workDate', 'startTime']],
    ['2027-01-30', '07:00', []],
    ['2027-01-31', '07:00', ['workDate']],
  ])('on %s at %s has the invalid fields %j', (workDate, startTime, expectedFields) => {
    expect(getInvalidFields({ workDate, startTime })).toEqual(expectedFields)
  })

  test('needs an address that is not only spaces', () => {
    expect(getInvalidFields({ siteAddress: '  ' })).toEqual(['siteAddress'])
  })

  test('needs a price, unlike an order that takes bids', () => {
    const draft = { bucketClass: '0.6', priceKrw: null }
    expect(validateMachineStep({ ...draft, type: 'general' }).priceKrw).toBeDefined()
    expect(validateMachineStep({ ...draft, type: 'urgent' }).priceKrw).toBeUndefined()
  })
})

describe('an Urgent order', () => {
  test.each([
    ['11:30', []],
    ['11:29', ['startTime']],
  ])('at %s has the invalid fields %j', (startTime, expectedFields) => {
    const changes = { type: 'urgent', workDate: '2026-01-30', startTime }
    expect(getInvalidFields(changes)).toEqual(expectedFields)
  })

  test.each([
    ['2026-01-30T22:29:00+09:00', true],
    ['2026-01-30T22:30:00+09:00', false],
    ['2026-01-30T23:59:59+09:00', false],
    ['2026-01-31T00:00:00+09:00', true],
  ])('at %s is possible: %s', (now, isPossible) => {
    expect(isUrgentPossible(new Date(now))).toBe(isPossible)
  })
})

describe('a Monthly order', () => {
  test.each([
    ['2026-01-31', '2026-02-28', []],
    ['2026-01-31', '2026-02-27', ['endDate']],
    ['2026-01-30', '2026-03-30', ['workDate']],
    ['2026-01-31', '2028-01-31', []],
    ['2026-01-31', '2028-02-01', ['endDate']],
  ])('from %s to %s has the invalid fields %j', (workDate, endDate, expectedFields) => {
    const changes = { type: 'monthly', workDate, endDate, startTime: '13:00' }
    expect(getInvalidFields(changes)).toEqual(expectedFields)
  })
})

test.each([
  ['general', 99_999, false],
  ['general', 100_000, true],
  ['urgent', 3_000_000, true],
  ['urgent', 3_000_001, false],
  ['monthly', 999_999, false],
  ['monthly', 1_000_000, true],
  ['monthly', 60_000_000, true],
  ['monthly', 60_000_001, false],
])('a %s amount of %i is valid: %s', (orderType, amountKrw, isValid) => {
  expect(validateAmount(amountKrw, orderType) === undefined).toBe(isValid)
})

describe('a length', () => {
  test('counts decomposed Hangul and an emoji as one character each', () => {
    expect(validateLength(` ${'한삽'.normalize('NFD')}🚧 `, 3)).toBeUndefined()
  })

  test('over the limit is refused', () => {
    expect(validateLength('한삽이다', 3)).toBe(i18n.t('validation.tooLong', { maxLength: 3 }))
  })
})
