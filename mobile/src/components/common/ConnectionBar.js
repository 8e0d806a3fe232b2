import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { isRefusal } from '@/src/api/errors'
import { colors, spacing } from '@/src/config/theme'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { formatTimestamp } from '@/src/utils/formatDates'
import { toServerTime } from '@/src/utils/serverClock'
import { TextButton } from './Button'
import { Icon } from './Icon'
import { Row } from './Layout'
import { Text } from './Text'

/** Says that the screen shows cached data: the phone is offline, or the last refresh failed. */
export function ConnectionBar({ query }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const hasData = query?.data !== undefined
  const hasRefreshFailed = hasData && query.isRefetchError && !isRefusal(query.error)
  if (isOnline && !hasRefreshFailed) return null

  return (
    <Row role="status" aria-live="polite" style={styles.bar}>
      <Icon name="cloud-offline" size={18} color={colors.textOnHeader} />
      <Row isFlexible wraps style={styles.texts}>
        <Text variant="label" color={colors.textOnHeader}>
          {t(isOnline ? 'states.refreshFailed' : 'states.offline')}
        </Text>
        {hasData && (
          <Text variant="secondary" color={colors.textOnHeader}>
            {t('states.lastUpdated', { time: formatTimestamp(toServerTime(query.dataUpdatedAt)) })}
          </Text>
        )}
      </Row>
      {isOnline && (
        <TextButton label={t('common.retry')} color={colors.textOnHeader} onPress={query.refetch} />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, backgroundColor: colors.headerRaised },
  texts: { paddingVertical: spacing.sm, rowGap: 0 },
})
