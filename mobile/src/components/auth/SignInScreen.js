import { useQuery } from '@tanstack/react-query'
import { signInMethodsQuery } from '@/src/api/auth'
import { QueryFallback } from '@/src/components/common/QueryFallback'
import { DestinationForm } from './DestinationForm'
import { SignInFrame } from './SignInFrame'

export function SignInScreen() {
  const query = useQuery(signInMethodsQuery)
  return (
    <SignInFrame>
      {query.data ? (
        <DestinationForm channels={query.data.channels} />
      ) : (
        <QueryFallback query={query} cardCount={1} />
      )}
    </SignInFrame>
  )
}
