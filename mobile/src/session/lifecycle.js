// Restoring, starting and ending the session.
import { setCachedAccount } from '@/src/api/account'
import { removeAccountData } from '@/src/api/queryClient'
import { clearDraft } from '@/src/stores/draftStore'
import { clearFilters } from '@/src/stores/filterStore'
import { useSessionStore } from '@/src/stores/sessionStore'
import { clearUnsentMessages } from '@/src/stores/unsentMessageStore'
import { eraseAccountCache, openAccountCache } from './cachePersistence'

export async function restoreSession({ sessionStorage }) {
  // An unreadable keychain entry leads to the sign-in screen, not to an endless splash screen.
  const session = await sessionStorage.load().catch(() => null)
  if (session) await openAccountCache(session.userId)
  useSessionStore.setState({ isRestored: true, session })
}

/** @param {import('@/src/api/queryOptions').Schema<'SignInResult'>} signInResult */
export async function startSession({ sessionStorage }, { token, user }) {
  const session = { token, userId: user.id }
  // A write of the previous account may have answered after its sign-out.
  removeAccountData()
  await sessionStorage.save(session)
  await openAccountCache(user.id)
  setCachedAccount(user)
  useSessionStore.setState({ session })
}

/** Removes everything that the account left on the device. */
export async function endSession({ sessionStorage, push }) {
  useSessionStore.setState({ session: null })
  await sessionStorage.clear()
  await eraseAccountCache()
  clearDraft()
  clearFilters()
  clearUnsentMessages()
  await push.dismissAll()
}
