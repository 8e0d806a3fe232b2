import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { Icon } from '@/src/components/common/Icon'
import { layoutStyles, Row } from '@/src/components/common/Layout'
import { Heading, MutedText } from '@/src/components/common/Text'
import { UserLink } from '@/src/components/profiles/UserLink'

export function HandoverCard({ order, viewer }) {
  const { t } = useTranslation()
  const { colleague, orderId } = order.handover
  const takenKey = order.state === 'completed' ? 'handover.worked' : `handover.taken.${viewer}`
  return (
    <Card>
      <Row>
        <Icon name="swap-horizontal" />
        <Heading variant="strong" style={layoutStyles.flexible}>
          {t(colleague ? takenKey : 'handover.searching')}
        </Heading>
      </Row>
      {colleague && <UserLink user={colleague} role="operator" />}
      <MutedText>{t(`handover.responsibility.${viewer}`)}</MutedText>
      {orderId && (
        <Button
          label={t('handover.view')}
          variant="outline"
          isCompact
          onPress={() => router.push(`/orders/${orderId}?from=original`)}
        />
      )}
    </Card>
  )
}
