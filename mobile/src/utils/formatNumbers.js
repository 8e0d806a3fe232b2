import { i18n } from '@/src/config/i18n'

const WON_PER_MAN = 10_000
const SMALL_UNITS = { 천: 1_000, 백: 100 }
const MAX_TYPED_DIGITS = 9

const groupingFormat = new Intl.NumberFormat('en-US')

export function formatNumber(value) {
  return groupingFormat.format(value)
}

export function formatWon(amountKrw) {
  return i18n.t('units.won', { amount: formatNumber(amountKrw) })
}

/** "65만 원" in Korean, which is how the trade says a price. */
export function formatSpokenWon(amountKrw) {
  if (i18n.language !== 'ko' || amountKrw < WON_PER_MAN) return formatWon(amountKrw)
  const man = formatNumber(Math.floor(amountKrw / WON_PER_MAN))
  const remainder = amountKrw % WON_PER_MAN
  return remainder === 0 ? `${man}만 원` : `${man}만 ${formatWon(remainder)}`
}

/** Coordinates are the centre of a 동 or 리, so a distance under 1 km has no useful digits. */
export function formatDistance(distanceKm) {
  if (distanceKm < 1) return i18n.t('units.withinOneKm')
  return i18n.t('units.km', { distance: distanceKm < 50 ? distanceKm : Math.round(distanceKm) })
}

export function extractDigits(text) {
  return text.normalize('NFKC').replace(/\D/g, '')
}

/** Sums the terms of a group under 만, such as "1천 2백" or "1.5". */
function parseSpokenGroup(text) {
  const terms = [...text.replace(/,/g, '').matchAll(/(\d+(?:\.\d+)?)\s*([천백]?)/g)]
  return terms.reduce((sum, [, digits, unit]) => sum + Number(digits) * (SMALL_UNITS[unit] ?? 1), 0)
}

/** Reads an amount in the trade's words, such as "45만 5천 원". */
function parseSpokenAmount(text) {
  const [manGroup, remainderGroup] = text.includes('만') ? text.split('만') : ['', text]
  return Math.round(parseSpokenGroup(manGroup) * WON_PER_MAN + parseSpokenGroup(remainderGroup))
}

/** Reads a whole number as typed or pasted, with separators or units; null if it has no digit. */
export function parseWholeNumber(text) {
  const normalizedText = text.normalize('NFKC')
  // Three digits after a point are a thousands group, and one or two are a fraction.
  const wholePart = /\d\s*[만천백]/.test(normalizedText)
    ? String(parseSpokenAmount(normalizedText))
    : normalizedText.replace(/\.\d{1,2}(?!\d)/, '')
  const digits = extractDigits(wholePart).slice(0, MAX_TYPED_DIGITS)
  return digits === '' ? null : Number(digits)
}
