import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useAdapters } from '@/src/adapters/context'
import { ApiError } from '@/src/api/errors'
import { submitReceipt } from '@/src/api/subscription'
import { useAction } from '@/src/hooks/useAction'
import { showToast } from '@/src/stores/toastStore'

function rejectAsBillingFailure() {
  throw new ApiError({ code: 'billing_failed' })
}

/** Buying, restoring and managing a plan. `onUpgraded` runs once the server has raised the tier. */
export function useBilling(onUpgraded) {
  const { t } = useTranslation()
  const { billing } = useAdapters()
  const storeQuery = useQuery({
    queryKey: ['storePlans'],
    queryFn: () => billing.getPlans(),
    meta: { shouldPersist: () => false },
  })

  function announceUpgrade({ tier }) {
    showToast(t('subscription.started', { plan: t(`subscription.tiers.${tier}`) }))
    onUpgraded()
  }

  const purchasing = useAction(async (tier) => {
    const receipt = await billing.purchase(tier).catch(rejectAsBillingFailure)
    if (receipt) announceUpgrade(await submitReceipt(receipt))
  })

  const restoring = useAction(
    async () => {
      let subscription
      for (const receipt of await billing.restore().catch(rejectAsBillingFailure)) {
        subscription = await submitReceipt(receipt)
      }
      if (subscription && subscription.tier !== 'free') announceUpgrade(subscription)
      else showToast(t('subscription.nothingToRestore'), 'error')
    },
    { showsErrorToast: true },
  )

  const managing = useAction(() => billing.manage().catch(rejectAsBillingFailure), {
    showsErrorToast: true,
  })

  return {
    storeTiers: storeQuery.data?.map((plan) => plan.tier) ?? [],
    isStoreUnavailable: storeQuery.isError || storeQuery.data?.length === 0,
    purchasing,
    restoring,
    managing,
  }
}
