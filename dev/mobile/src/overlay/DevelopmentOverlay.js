import { useSessionStore } from '@/src/stores/sessionStore'
import { NoticeBanner } from './NoticeBanner'
import { SandboxSheet } from './SandboxSheet'
import { TestLogins } from './TestLogins'
import { useSignInCodeNotice } from './useSignInCodeNotice'

/** Development controls, drawn over the app so that its screens need to know nothing of them. */
export function DevelopmentOverlay() {
  const isSignedIn = useSessionStore((state) => state.session !== null)
  useSignInCodeNotice()
  return (
    <>
      {!isSignedIn && <TestLogins />}
      <NoticeBanner />
      <SandboxSheet />
    </>
  )
}
