import { create } from 'zustand'

export const useToastStore = create(() => ({ toast: null }))

/** @param {'success' | 'error'} kind */
export function showToast(message, kind = 'success') {
  useToastStore.setState({ toast: { message, kind } })
}

export function hideToast() {
  useToastStore.setState({ toast: null })
}
