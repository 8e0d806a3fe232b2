import { create } from 'zustand'

/** `session` is `{ token, userId }` while signed in. */
export const useSessionStore = create(() => ({ isRestored: false, session: null }))

export function getSession() {
  return useSessionStore.getState().session
}
