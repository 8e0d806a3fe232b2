import { screen } from '@testing-library/react-native'
import {
  COMPLETED,
  createBid,
  createJob,
  createOffer,
  createOperatorAccount,
  createOrder,
  createPage,
  URGENT,
} from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { chooseOption, pressButton, t } from '@/testing/interactions'
import { testLoadingStates } from '@/testing/loadingStates'
import { renderApp } from '@/testing/renderApp'

function renderJobs() {
  return renderApp('/jobs', createOperatorAccount())
}

beforeEach(() => {
  server.respond('GET /me/jobs', createPage())
  server.respond('GET /me/bids', createPage())
})

testLoadingStates({
  open: renderJobs,
  route: 'GET /me/jobs',
  body: createPage([createJob()]),
  expectedText: '₩400,000',
})

test.each(['assigned', 'bids', 'posted', 'past'])('has an empty state for %s', async (listName) => {
  await renderJobs()
  await chooseOption(t(`jobs.${listName}.title`))
  expect(screen.getByText(t(`jobs.${listName}.empty`))).toBeVisible()
})

test('marks each day of a Monthly job on the week strip', async () => {
  const job = createJob({ type: 'monthly', workDate: '2026-03-15', endDate: '2026-04-15' })
  server.respond('GET /me/jobs', createPage([job]))
  await renderJobs()
  expect(screen.getByLabelText(t('jobs.freeDay', { date: 'Sat, Mar 14' }))).toBeVisible()
  expect(screen.getByLabelText(t('jobs.bookedDay', { date: 'Mon, Mar 16' }))).toBeVisible()
})

test('shows only the jobs of the pressed day', async () => {
  server.respond('GET /me/jobs', createPage([createJob()]))
  await renderJobs()
  await pressButton(t('jobs.freeDay', { date: 'Thu, Mar 12' }), 'checkbox')
  expect(screen.getByText(t('jobs.day.empty'))).toBeVisible()
})

test("shows a bid's outcome", async () => {
  const bid = createBid({ state: 'lost', order: createOffer(URGENT) })
  server.respond('GET /me/bids', createPage([bid]))
  await renderJobs()
  await chooseOption(t('jobs.bids.title'))
  expect(screen.getByText(t('bids.states.lost'))).toBeVisible()
})

test('lists the orders that were posted as an operator', async () => {
  server.respond('GET /me/orders', ({ params }) =>
    createPage(params.posterRole === 'operator' ? [createOrder()] : []),
  )
  await renderJobs()
  await chooseOption(t('jobs.posted.title'))
  expect(screen.getByText('₩400,000')).toBeVisible()
})

test('prompts for a rating that is due', async () => {
  const job = createJob({ ...COMPLETED, isRatingDue: true, allowedActions: ['rate'] })
  server.respond('GET /me/jobs', ({ params }) => createPage(params.phase === 'past' ? [job] : []))
  server.respond('GET /orders/{orderId}', job)
  await renderJobs()
  await chooseOption(t('jobs.past.title'))
  await pressButton(t('rating.rate'))
  expect(screen).toHavePathname(`/orders/${job.id}/rate`)
})
