import { i18n } from '@/src/config/i18n'
import { BUCKET_CLASS_KEYS } from '@/src/constants/machines'

const TRADE_SIZE_CODES = { 0.3: '03', 0.6: '06', '1.0': '10' }
const TRADE_UNDERCARRIAGE_CODES = { wheeled: 'W', tracked: 'LC' }

export function joinParts(parts) {
  return parts.filter(Boolean).join(' · ')
}

/** @param {'name' | 'size' | 'uses'} form "0.3 m³ small", "0.3 m³" or its typical jobs. */
export function formatBucketClass(bucketClass, form = 'name') {
  return i18n.t(`machines.classes.${BUCKET_CLASS_KEYS[bucketClass]}.${form}`)
}

/** The trade's short name, such as 06W, or null when the machine has none. */
function getTradeName({ bucketClass, undercarriage }) {
  const sizeCode = TRADE_SIZE_CODES[bucketClass]
  return sizeCode && undercarriage ? sizeCode + TRADE_UNDERCARRIAGE_CODES[undercarriage] : null
}

export function formatMachine(machine) {
  return joinParts([formatBucketClass(machine.bucketClass), getTradeName(machine)])
}

export function formatMachineOptions({ undercarriage, attachments }) {
  return joinParts([
    undercarriage && i18n.t(`machines.undercarriages.${undercarriage}`),
    ...attachments.map((attachment) => i18n.t(`machines.attachments.${attachment}`)),
  ])
}

export function formatPricePeriod(order) {
  return i18n.t(order.type === 'monthly' ? 'order.perMonth' : 'order.perDay')
}

export function formatUserName(user) {
  return user.displayName ?? i18n.t('profile.deletedUser')
}

/** The agreed price once there is one, the posted price before that, or null while bidding. */
export function getOrderPrice(order) {
  return order.agreedPriceKrw ?? order.priceKrw
}
