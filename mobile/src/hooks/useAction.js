import { useMutation } from '@tanstack/react-query'
import * as Haptics from 'expo-haptics'
import { router } from 'expo-router'
import { useRef } from 'react'
import { getErrorText, isConflict } from '@/src/api/errors'
import { queryClient } from '@/src/api/queryClient'
import { showToast } from '@/src/stores/toastStore'

/**
 * Runs one write for a button, and refreshes what is on screen afterwards.
 *
 * The monthly cap opens the Subscription screen. A conflict shows a toast and calls `onConflict`.
 * Any other failure is left in `error` for the form to show, unless `showsErrorToast` is set.
 *
 * @param {(input: any) => Promise<any>} write
 * @param {{
 *   successMessage?: string,
 *   onSuccess?: (result: any) => void,
 *   onConflict?: (error: Error) => void,
 *   showsErrorToast?: boolean,
 * }} [options]
 */
export function useAction(write, { successMessage, onSuccess, onConflict, showsErrorToast } = {}) {
  // State changes only at the next render, which a second press can precede.
  const isRunning = useRef(false)

  const mutation = useMutation({
    mutationFn: (input) => write(input),
    onSuccess(result) {
      if (successMessage) {
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
        showToast(successMessage)
      }
      onSuccess?.(result)
    },
    onError(error) {
      if (isCapReached(error)) {
        router.push({ pathname: '/subscription', params: { reason: 'limit' } })
      } else if (isConflict(error) || showsErrorToast) {
        showToast(getErrorText(error), 'error')
      }
      if (isConflict(error)) onConflict?.(error)
    },
    onSettled() {
      isRunning.current = false
      queryClient.invalidateQueries()
    },
  })

  function run(input) {
    if (isRunning.current) return
    isRunning.current = true
    mutation.mutate(input)
  }

  const { error, isPending, isSuccess, reset, variables } = mutation
  const isErrorHandled = isCapReached(error) || isConflict(error)
  return {
    run,
    reset,
    isPending,
    isSuccess,
    input: variables,
    error: isErrorHandled ? null : error,
  }
}

/** `useAction` for a sheet, which closes on success and on a conflict. */
export function useSheetAction(write, successMessage, onClose) {
  return useAction(write, { successMessage, onSuccess: onClose, onConflict: onClose })
}

function isCapReached(error) {
  return error?.code === 'action_limit_reached'
}
