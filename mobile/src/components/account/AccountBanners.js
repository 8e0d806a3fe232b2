import { useTranslation } from 'react-i18next'
import { accountQuery } from '@/src/api/account'
import { Banner } from '@/src/components/common/Banner'
import { useAccount } from '@/src/hooks/useAccount'
import { useScreenQuery } from '@/src/hooks/useScreenQuery'
import { usePushPermission } from '@/src/notifications/usePushPermission'
import { formatInstant } from '@/src/utils/formatDates'

const RESTRICTION_REFRESH_MS = 60_000

export function RestrictionBanner() {
  const { t } = useTranslation()
  const { restrictedUntil } = useAccount()
  // A restriction ends, or the admin lifts it, without any event.
  useScreenQuery({
    ...accountQuery,
    enabled: Boolean(restrictedUntil),
    refetchInterval: RESTRICTION_REFRESH_MS,
  })
  if (!restrictedUntil) return null
  return (
    <Banner
      tone="danger"
      icon="ban"
      title={t('restriction.title', { end: formatInstant(restrictedUntil, 'dayAndTime') })}
      text={t('restriction.text')}
    />
  )
}

export function PushPermissionBanner() {
  const { t } = useTranslation()
  const { permission, enablePush } = usePushPermission()
  if (!permission || permission === 'granted') return null
  return (
    <Banner
      icon="notifications-off"
      title={t('pushBanner.title')}
      text={t('pushBanner.text')}
      action={{ label: t('pushBanner.enable'), onPress: enablePush }}
    />
  )
}
