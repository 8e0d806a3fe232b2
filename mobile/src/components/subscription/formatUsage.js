import { i18n } from '@/src/config/i18n'

/** "This month 3/5". */
export function formatUsage({ monthlyActionCount, actionLimit }) {
  const key = actionLimit === null ? 'subscription.unlimitedUsage' : 'subscription.usage'
  return i18n.t(key, { used: monthlyActionCount, limit: actionLimit })
}
