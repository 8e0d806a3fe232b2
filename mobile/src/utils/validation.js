// Each validator returns the user's error text, or undefined for a valid value.
import { i18n } from '@/src/config/i18n'
import limits from '@/src/config/limits.json'
import { formatNumber, formatSpokenWon } from './formatNumbers'

/** Counts as the server does: code points of the trimmed, composed text. */
export function countCharacters(text) {
  return [...text.trim().normalize('NFC')].length
}

export function validateLength(text, maxLength) {
  if (countCharacters(text) > maxLength) {
    return i18n.t('validation.tooLong', { maxLength: formatNumber(maxLength) })
  }
}

export function validateRequiredText(text, maxLength) {
  return text.trim() === '' ? i18n.t('validation.required') : validateLength(text, maxLength)
}

export function validateNumberRange(value, minimum, maximum) {
  if (value === null) return i18n.t('validation.numberRequired')
  if (value < minimum || value > maximum) {
    return i18n.t('validation.range', { minimum, maximum })
  }
}

export function getAmountRange(orderType) {
  return orderType === 'monthly'
    ? { minimum: limits.MIN_MONTHLY_PRICE_KRW, maximum: limits.MAX_MONTHLY_PRICE_KRW }
    : { minimum: limits.MIN_DAILY_PRICE_KRW, maximum: limits.MAX_DAILY_PRICE_KRW }
}

export function validateAmount(amountKrw, orderType) {
  const { minimum, maximum } = getAmountRange(orderType)
  if (amountKrw === null) return i18n.t('validation.amountRequired')
  if (amountKrw < minimum || amountKrw > maximum) {
    return i18n.t('validation.range', {
      minimum: formatSpokenWon(minimum),
      maximum: formatSpokenWon(maximum),
    })
  }
}

export function hasErrors(errors) {
  return Object.values(errors).some(Boolean)
}
