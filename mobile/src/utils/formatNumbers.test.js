import { i18n } from '@/src/config/i18n'
import { formatDistance, formatSpokenWon, parseWholeNumber } from './formatNumbers'

afterEach(() => i18n.changeLanguage('en'))

test.each([
  ['400000', 400_000],
  ['40,0005', 400_005],
  ['400,00', 40_000],
  ['400,000.', 400_000],
  ['0', 0],
  ['', null],
])('the typed text "%s" is %s', (text, expectedNumber) => {
  expect(parseWholeNumber(text)).toBe(expectedNumber)
})

test.each([
  [' ₩400,000\n', 400_000],
  ['400,000원', 400_000],
  ['４００，０００', 400_000],
  ['400.000', 400_000],
  ['400,000.00', 400_000],
  ['65만 원', 650_000],
  ['65만 5,000원', 655_000],
  ['45만5천', 455_000],
  ['47.5만', 475_000],
  ['1천2백만 원', 12_000_000],
  ['협의', null],
  ['만 원', null],
])('the pasted text %j is %s', (text, expectedNumber) => {
  expect(parseWholeNumber(text)).toBe(expectedNumber)
})

test('a very long number stays a safe integer', () => {
  expect(parseWholeNumber('9'.repeat(40))).toBe(999_999_999)
})

test.each([
  [9_000, '9,000원'],
  [650_000, '65만 원'],
  [655_000, '65만 5,000원'],
  [12_000_000, '1,200만 원'],
])('Korean reads %i back as "%s"', async (amountKrw, expectedText) => {
  await i18n.changeLanguage('ko')
  expect(formatSpokenWon(amountKrw)).toBe(expectedText)
})

test.each([
  [0.4, 'Within 1 km'],
  [8.4, '8.4 km'],
  [212.6, '213 km'],
])('%f km reads "%s"', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText)
})
