import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { subscriptionQuery } from '@/src/api/subscription'
import { Icon } from '@/src/components/common/Icon'
import { layoutStyles, Row } from '@/src/components/common/Layout'
import { TabHeader } from '@/src/components/common/TabHeader'
import { Text } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { formatUsage } from '@/src/components/subscription/formatUsage'
import limits from '@/src/config/limits.json'
import { colors, sizes, spacing } from '@/src/config/theme'
import { useScreenQuery } from '@/src/hooks/useScreenQuery'

export function NearbyHeader({ yardDistrict }) {
  const { t } = useTranslation()
  const { data: subscription } = useScreenQuery(subscriptionQuery)
  return (
    <TabHeader title={t('tabs.nearby')}>
      <Row isSpread style={styles.bar}>
        <Touchable onPress={() => router.push('/operator/yard')} style={[styles.link, styles.yard]}>
          <Icon name="location" size={16} color={colors.accent} />
          <Text
            variant="secondary"
            color={colors.textMutedOnHeader}
            numberOfLines={1}
            style={layoutStyles.shrinkable}
          >
            {t('nearby.yard', { district: yardDistrict, radius: limits.DISPATCH_RADIUS_KM })}
          </Text>
        </Touchable>
        {subscription && (
          <Touchable onPress={() => router.push('/subscription')} style={styles.link}>
            <Text variant="label" color={colors.textOnHeader}>
              {formatUsage(subscription)}
            </Text>
          </Touchable>
        )}
      </Row>
    </TabHeader>
  )
}

const styles = StyleSheet.create({
  bar: { marginTop: -spacing.xs, marginBottom: -spacing.lg },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  yard: { flexShrink: 1 },
})
