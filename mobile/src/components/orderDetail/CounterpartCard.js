import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/src/components/common/Badge'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { layoutStyles, Row } from '@/src/components/common/Layout'
import { formatReputation } from '@/src/components/profiles/formatReputation'
import { UserLink } from '@/src/components/profiles/UserLink'
import { dialPhoneNumber } from '@/src/utils/externalLinks'

/** The other party, or the poster for an operator who has not taken the order. */
export function CounterpartCard({ order }) {
  const { t } = useTranslation()
  const profile = order.counterpartProfile
  const promptPaymentCount = profile.role === 'client' && profile.tagTotals.paid_promptly

  return (
    <Card>
      <UserLink user={profile} role={profile.role} subtitle={formatReputation(profile)} />
      {Boolean(promptPaymentCount || order.isCounterpartBlocked) && (
        <Row wraps>
          {promptPaymentCount ? (
            <Badge
              tone="success"
              label={`${t('rating.tags.paid_promptly')} ${promptPaymentCount}`}
            />
          ) : null}
          {order.isCounterpartBlocked && <Badge tone="danger" label={t('block.blocked')} />}
        </Row>
      )}
      {order.allowedActions.includes('chat') && (
        <Row>
          {order.counterpartPhone && (
            <Button
              label={t('order.call')}
              icon="call"
              variant="outline"
              isCompact
              style={layoutStyles.flexible}
              onPress={() => dialPhoneNumber(order.counterpartPhone)}
            />
          )}
          <Button
            label={t('chat.title')}
            icon="chatbubble-ellipses"
            variant="outline"
            isCompact
            style={layoutStyles.flexible}
            onPress={() => router.push(`/chat/${order.threadId}`)}
          />
        </Row>
      )}
    </Card>
  )
}
