import { screen } from '@testing-library/react-native'
import { server } from '@/testing/fakeServer'
import { chooseOption, pressButton, t, typeText } from '@/testing/interactions'
import { openMachineStep } from '@/testing/postingSteps'

test('stays until a machine is chosen', async () => {
  await openMachineStep('urgent')
  await pressButton(t('common.next'))
  expect(screen.getByText(t('validation.chooseMachine'))).toBeVisible()
  expect(screen).toHavePathname('/post/machine')
})

test('refuses a price under the minimum', async () => {
  await openMachineStep()
  await typeText(t('post.fields.priceKrw'), '99999')
  await pressButton(t('common.next'))
  const expectedError = t('validation.range', { minimum: '₩100,000', maximum: '₩3,000,000' })
  expect(screen.getByText(expectedError)).toBeVisible()
})

test('adds thousands separators to the typed price', async () => {
  await openMachineStep()
  await typeText(t('post.fields.priceKrw'), '1250000')
  expect(screen.getByLabelText(t('post.fields.priceKrw'))).toHaveDisplayValue('1,250,000')
})

test("selects the guide's recommendation", async () => {
  await openMachineStep()
  await pressButton('Not sure which machine?')
  await chooseOption(t('guide.jobs.foundation'))
  await chooseOption(t('guide.widths.medium'))
  await pressButton(/^Use /)
  expect(screen.getByRole('radio', { name: t('machines.classes.small.name') })).toBeChecked()
})

test('shows the price guide of the chosen class', async () => {
  server.respond('GET /price-guide', { jobCount: 14, lowKrw: 550_000, highKrw: 700_000 })
  await openMachineStep()
  await chooseOption(t('machines.classes.large.name'))
  expect(server.getRequests('GET /price-guide')[0].params).toEqual({ bucketClass: '1.0' })
  const expectedText = t('post.priceGuide', { jobCount: 14, low: '₩550,000', high: '₩700,000' })
  expect(screen.getByText(expectedText)).toBeVisible()
})

test('drops the breaker of an earlier recommendation', async () => {
  await openMachineStep()
  for (const jobKind of ['demolition', 'garden']) {
    await pressButton('Not sure which machine?')
    await chooseOption(t(`guide.jobs.${jobKind}`))
    await chooseOption(t('guide.widths.narrow'))
    await pressButton(/^Use /)
  }
  expect(
    screen.getByRole('checkbox', { name: t('machines.attachments.breaker') }),
  ).not.toBeChecked()
})

test('starts an empty price at the low end of the price guide', async () => {
  server.respond('GET /price-guide', { jobCount: 14, lowKrw: 550_000, highKrw: 700_000 })
  await openMachineStep()
  await chooseOption(t('machines.classes.large.name'))
  await pressButton(t('common.increaseBy', { step: '₩50,000' }))
  expect(screen.getByLabelText(t('post.fields.priceKrw'))).toHaveDisplayValue('550,000')
})
