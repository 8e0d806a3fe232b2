import { screen } from '@testing-library/react-native'
import { RATING_TAGS } from '@/src/constants/ratings'
import { COMPLETED, createAssignedOrder, createJob, createRating } from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { chooseOption, getButton, pressButton, t } from '@/testing/interactions'
import { renderOrder, renderOrderAsOperator, serveOrderChange } from '@/testing/renderOrder'

const RATING_ROUTE = 'POST /orders/{orderId}/ratings'
const RATING_DUE = { ...COMPLETED, isRatingDue: true, allowedActions: ['rate'] }
const ratedOrder = createAssignedOrder({ ...COMPLETED, ratingGiven: createRating() })

function renderForm() {
  return renderOrder(createAssignedOrder(RATING_DUE), '/rate')
}

test('needs stars before it can be sent', async () => {
  await renderForm()
  expect(getButton(t('rating.send'))).toBeDisabled()
})

test('sends the stars and the tags', async () => {
  serveOrderChange(RATING_ROUTE, ratedOrder)
  await renderForm()
  await chooseOption(t('rating.stars', { count: 4 }))
  await pressButton(t('rating.tags.on_time'), 'checkbox')
  await pressButton(t('rating.send'))
  expect(server.getBodies(RATING_ROUTE)).toEqual([{ stars: 4, tags: ['on_time'] }])
})

test('allows no sixth tag', async () => {
  await renderForm()
  for (const tag of RATING_TAGS.slice(0, 5)) await pressButton(t(`rating.tags.${tag}`), 'checkbox')
  expect(screen.getByRole('checkbox', { name: t('rating.tags.rude') })).toBeDisabled()
})

test('keeps the stars after a failed request', async () => {
  server.dropConnection(RATING_ROUTE)
  await renderForm()
  await chooseOption(t('rating.stars', { count: 4 }))
  await pressButton(t('rating.send'))
  expect(screen.getByText(t('errors.network_error'))).toBeVisible()
  expect(screen.getByRole('radio', { name: t('rating.stars', { count: 4 }) })).toBeChecked()
})

test('says that the job is already rated', async () => {
  await renderOrder(ratedOrder, '/rate')
  expect(screen.getByText(t('errors.already_rated'))).toBeVisible()
})

describe("the client's rating", () => {
  test('is hidden from an operator who has not rated', async () => {
    await renderOrderAsOperator(createJob(RATING_DUE))
    expect(screen.getByText(t('rating.hidden'))).toBeVisible()
  })

  test('appears on Order detail once the operator has rated', async () => {
    const ratings = { ratingGiven: createRating(), ratingReceived: createRating({ stars: 2 }) }
    serveOrderChange(RATING_ROUTE, createJob({ ...COMPLETED, ...ratings }))
    await renderOrderAsOperator(createJob(RATING_DUE))
    await pressButton(t('rating.rate'))
    await chooseOption(t('rating.stars', { count: 5 }))
    await pressButton(t('rating.send'))
    expect(screen.getByLabelText(t('rating.stars', { count: 2 }))).toBeVisible()
    expect(screen.getByText(t('rating.received'))).toBeVisible()
  })
})
