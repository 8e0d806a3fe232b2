import { screen } from '@testing-library/react-native'
import { CLIENT, createId, createProfile, NOW, OPERATOR } from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { pressButton, queryButton, t, typeText } from '@/testing/interactions'
import { testLoadingStates } from '@/testing/loadingStates'
import { renderApp } from '@/testing/renderApp'

const PROFILE_ROUTE = 'GET /users/{userId}'

function openProfile(profile = createProfile()) {
  server.respond(PROFILE_ROUTE, profile)
  return renderApp(`/users/${profile.id}?role=${profile.role}`)
}

testLoadingStates({
  open: () => renderApp(`/users/${OPERATOR.id}?role=operator`),
  route: PROFILE_ROUTE,
  body: createProfile(),
  expectedText: OPERATOR.displayName,
})

test('shows a cancellation rate of zero as a rate, not as "new"', async () => {
  await openProfile(createProfile({ cancellationRate: 0 }))
  expect(screen.getByText('0%')).toBeVisible()
})

test('totals the tags', async () => {
  await openProfile(createProfile({ ratingCount: 20, averageStars: 5, tagTotals: { skilled: 17 } }))
  expect(screen.getByText(t('rating.tags.skilled'))).toBeVisible()
  expect(screen.getByText('17')).toBeVisible()
})

test("offers no block on the user's own profile", async () => {
  await openProfile(createProfile({ ...CLIENT, role: 'client' }))
  expect(screen.getByText(CLIENT.displayName)).toBeVisible()
  expect(queryButton('Report & block')).toBeNull()
})

test('requires a reason for a block', async () => {
  await openProfile()
  await pressButton('Report & block')
  await pressButton(t('block.confirm'))
  expect(screen.getByText(t('validation.required'))).toBeVisible()
})

test('blocks the user and leaves their profile', async () => {
  const report = { blockedId: OPERATOR.id, reason: 'Threats' }
  const block = { id: createId(1), blockedName: null, orderId: null, createdAt: NOW.toISOString() }
  server.respond('POST /blocks', { ...block, ...report })
  await openProfile()
  await pressButton('Report & block')
  await typeText(t('block.reason'), 'Threats')
  await pressButton(t('block.confirm'))
  expect(server.getBodies('POST /blocks')).toEqual([report])
  expect(screen).toHavePathname('/home')
})
