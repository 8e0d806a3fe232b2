import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { subscriptionQuery } from '@/src/api/subscription'
import { Badge } from '@/src/components/common/Badge'
import { Banner, ErrorBanner } from '@/src/components/common/Banner'
import { Button, TextButton } from '@/src/components/common/Button'
import { OptionCard } from '@/src/components/common/Card'
import { StackHeader } from '@/src/components/common/Header'
import { Column, Row } from '@/src/components/common/Layout'
import { ProgressBar } from '@/src/components/common/Progress'
import { FallbackScreen } from '@/src/components/common/QueryFallback'
import { Screen, ScrollBody } from '@/src/components/common/Screen'
import { Heading, MutedText, Text } from '@/src/components/common/Text'
import { colors } from '@/src/config/theme'
import { useScreenQuery } from '@/src/hooks/useScreenQuery'
import { formatInstant } from '@/src/utils/formatDates'
import { formatWon } from '@/src/utils/formatNumbers'
import { goBack } from '@/src/utils/navigation'
import { formatUsage } from './formatUsage'
import { useBilling } from './useBilling'

const NEXT_TIERS = { free: 'lite', lite: 'vip', vip: 'vip' }

/** One segment per accept or bid that the plan allows. */
function UsageBar({ usedCount, limit }) {
  return (
    <Row gap="xs">
      {Array.from({ length: limit }, (_, index) => (
        <Column key={index} isFlexible>
          <ProgressBar
            fraction={index < usedCount ? 1 : 0}
            color={colors.text}
            trackColor={colors.inputBorder}
          />
        </Column>
      ))}
    </Row>
  )
}

function Usage({ subscription, isResuming }) {
  const { t } = useTranslation()
  const { monthlyActionCount, actionLimit, tierExpiresAt } = subscription
  const isUsedUp = actionLimit !== null && monthlyActionCount >= actionLimit
  return (
    <Column gap="sm">
      <Heading variant="title">
        {isUsedUp ? t('subscription.usedUp', { limit: actionLimit }) : formatUsage(subscription)}
      </Heading>
      {isResuming && <MutedText>{t('subscription.resumes')}</MutedText>}
      {tierExpiresAt && (
        <MutedText>
          {t('subscription.paidUntil', { date: formatInstant(tierExpiresAt, 'day') })}
        </MutedText>
      )}
      {actionLimit !== null && <UsageBar usedCount={monthlyActionCount} limit={actionLimit} />}
    </Column>
  )
}

function PlanCard({ plan, isCurrent, isSelected, onPress }) {
  const { t } = useTranslation()
  const limitKey = plan.actionLimit === null ? 'subscription.unlimited' : 'subscription.limit'
  return (
    <OptionCard isSelected={isSelected} onPress={onPress}>
      <Row wraps>
        <Text variant="title">{t(`subscription.tiers.${plan.tier}`)}</Text>
        {isCurrent && <Badge label={t('subscription.current')} />}
      </Row>
      <Text variant="strong">{t('subscription.price', { price: formatWon(plan.priceKrw) })}</Text>
      <MutedText>{t(limitKey, { limit: plan.actionLimit })}</MutedText>
    </OptionCard>
  )
}

function Plans({ header, query, subscription }) {
  const { t } = useTranslation()
  // An operator who hit the cap goes back to their accept or bid once they have a larger plan.
  const isResuming = useLocalSearchParams().reason === 'limit'
  const billing = useBilling(() => isResuming && goBack())
  const [chosenTier, setChosenTier] = useState(NEXT_TIERS[subscription.tier])
  const chosenPlan = subscription.plans.find((plan) => plan.tier === chosenTier)
  const isCurrent = chosenTier === subscription.tier

  function getButtonProps() {
    if (isCurrent) return { label: t('subscription.currentPlan'), isDisabled: true }
    if (chosenTier === 'free') {
      const isDisabled = billing.isStoreUnavailable
      return { label: t('subscription.cancelInStore'), isDisabled, onPress: billing.managing.run }
    }
    return {
      label: t('subscription.start', {
        plan: t(`subscription.tiers.${chosenTier}`),
        price: formatWon(chosenPlan.priceKrw),
      }),
      isDisabled: !billing.storeTiers.includes(chosenTier),
      isLoading: billing.purchasing.isPending,
      onPress: () => billing.purchasing.run(chosenTier),
    }
  }

  const footer = (
    <>
      <ErrorBanner error={billing.purchasing.error} />
      <Button isWrite {...getButtonProps()} />
    </>
  )

  return (
    <Screen header={header} query={query} footer={footer}>
      <ScrollBody onRefresh={query.refetch}>
        <Usage subscription={subscription} isResuming={isResuming} />
        {billing.isStoreUnavailable && (
          <Banner
            title={t('subscription.unavailableTitle')}
            text={t('subscription.unavailableText')}
          />
        )}
        {subscription.plans.map((plan) => (
          <PlanCard
            key={plan.tier}
            plan={plan}
            isCurrent={plan.tier === subscription.tier}
            isSelected={plan.tier === chosenTier}
            onPress={() => setChosenTier(plan.tier)}
          />
        ))}
        <MutedText>{t('subscription.terms')}</MutedText>
        {!billing.isStoreUnavailable && (
          <Row gap="xl" wraps style={styles.links}>
            <TextButton label={t('subscription.restore')} onPress={billing.restoring.run} />
            <TextButton label={t('subscription.manage')} onPress={billing.managing.run} />
          </Row>
        )}
      </ScrollBody>
    </Screen>
  )
}

export function SubscriptionScreen() {
  const { t } = useTranslation()
  const query = useScreenQuery(subscriptionQuery)
  const header = <StackHeader title={t('subscription.title')} />
  if (!query.data) return <FallbackScreen header={header} query={query} />
  return <Plans header={header} query={query} subscription={query.data} />
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', rowGap: 0 },
})
