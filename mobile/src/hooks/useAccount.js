import { useQuery } from '@tanstack/react-query'
import { accountQuery } from '@/src/api/account'

/**
 * The signed-in account. The root layout loads it before it shows any screen that needs it.
 * @returns {import('@/src/api/queryOptions').Schema<'Account'>}
 */
export function useAccount() {
  return useQuery({ ...accountQuery, refetchOnMount: false }).data
}
