import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Badge } from '@/src/components/common/Badge'
import { layoutStyles, Row } from '@/src/components/common/Layout'
import { Text } from '@/src/components/common/Text'
import { formatUserName } from '@/src/utils/formatOrders'

/** A name, with the badge when the licence is verified. */
export function UserName({ user, variant = 'heading', color }) {
  const { t } = useTranslation()
  return (
    <Row wraps style={styles.name}>
      <Text variant={variant} color={color} style={layoutStyles.shrinkable}>
        {formatUserName(user)}
      </Text>
      {user.isLicenceVerified && (
        <Badge tone="success" icon="shield-checkmark" label={t('licence.badge')} />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  name: { rowGap: 0 },
})
