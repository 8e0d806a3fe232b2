import { useMutation, useMutationState } from '@tanstack/react-query'
import { updateAccount } from '@/src/api/account'
import { getErrorText } from '@/src/api/errors'
import { useAccount } from '@/src/hooks/useAccount'
import { showToast } from '@/src/stores/toastStore'

const MUTATION_KEY = ['accountSettings']

/** The account with its unsaved changes applied, so that a switch moves at once and back on failure. */
export function useAccountSettings() {
  const account = useAccount()
  const { mutate: saveSettings } = useMutation({
    mutationKey: MUTATION_KEY,
    // One scope sends quick changes in the order that they were made.
    scope: { id: 'accountSettings' },
    mutationFn: (changes) => updateAccount(changes),
    onError: (error) => showToast(getErrorText(error), 'error'),
  })
  const unsavedChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  })
  return { settings: Object.assign({}, account, ...unsavedChanges), saveSettings }
}
