// Texts such as "Tomorrow" and "5 min ago" change while their data does not. These components
// follow the clock and the language, also inside a memoised card. Use them inside a Text.
import { useTranslation } from 'react-i18next'
import { useServerNow } from '@/src/hooks/useServerNow'
import { formatAge, formatSchedule, formatTimestamp } from '@/src/utils/formatDates'

const REFRESH_MS = 60_000

function RelativeTime({ format, value }) {
  useTranslation()
  useServerNow(REFRESH_MS)
  return format(value)
}

export function Schedule({ order, format = formatSchedule }) {
  return <RelativeTime format={format} value={order} />
}

export function Age({ instant }) {
  return <RelativeTime format={formatAge} value={instant} />
}

export function Timestamp({ instant }) {
  return <RelativeTime format={formatTimestamp} value={instant} />
}
