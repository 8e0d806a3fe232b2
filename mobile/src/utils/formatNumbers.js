import { i18n } from '@/src/config/i18n'

const WON_PER_MAN = 10_000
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

/** Reads a whole number as typed or pasted, with separators or units; null if it has no digit. */
export function parseWholeNumber(text) {
  const digits = extractDigits(text).slice(0, MAX_TYPED_DIGITS)
  return digits === '' ? null : Number(digits)
}
