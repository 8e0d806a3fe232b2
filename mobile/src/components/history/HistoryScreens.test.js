import { screen } from '@testing-library/react-native'
import {
  COMPLETED,
  createJob,
  createOperatorAccount,
  createPage,
  createRating,
} from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { chooseOption, t } from '@/testing/interactions'
import { testLoadingStates } from '@/testing/loadingStates'
import { renderApp } from '@/testing/renderApp'

const HISTORY_ROUTE = 'GET /me/work-history'
const job = createJob({ ...COMPLETED, ratingGiven: createRating({ stars: 4 }) })
const history = { ...createPage([job]), totalJobDays: 37, completedJobCount: 1 }

beforeEach(() => server.respond(HISTORY_ROUTE, history))

describe("the client's history", () => {
  testLoadingStates({
    open: () => renderApp('/history'),
    route: HISTORY_ROUTE,
    body: history,
    expectedText: '₩400,000',
  })

  test('says when no job is completed', async () => {
    server.respond(HISTORY_ROUTE, { ...createPage(), totalJobDays: 0, completedJobCount: 0 })
    await renderApp('/history')
    expect(screen.getByText(t('history.empty.worked'))).toBeVisible()
  })

  test('shows the total job days', async () => {
    await renderApp('/history')
    expect(screen.getByText(t('profile.dayCount', { count: 37 }))).toBeVisible()
  })

  test("shows each job's rating", async () => {
    await renderApp('/history')
    expect(screen.getByLabelText(t('rating.stars', { count: 4 }))).toBeVisible()
  })
})

describe("the operator's history", () => {
  beforeEach(async () => {
    const months = [
      { month: '2026-02', jobCount: 3, totalKrw: 1_950_000 },
      { month: '2026-03', jobCount: 2, totalKrw: 1_100_000 },
    ]
    server.respond('GET /me/earnings', { months, unpaidJobCount: 1, unpaidKrw: 400_000 })
    await renderApp('/operator/history', createOperatorAccount())
  })

  test("starts with this month's earnings", () => {
    expect(screen.getByText('₩1,100,000')).toBeVisible()
  })

  test('shows the earnings of the pressed month', async () => {
    await chooseOption(/^February 2026/)
    expect(screen.getByText('₩1,950,000')).toBeVisible()
  })

  test('asks the server for unpaid jobs only', async () => {
    await chooseOption(t('history.filters.unpaid'))
    const { params } = server.getRequests(HISTORY_ROUTE).at(-1)
    expect(params).toEqual({ role: 'operator', unpaid: true })
  })
})
