import { openAsClient } from './arrangements'
import { defineScreenshot } from './capture'
import { chooseOption, pressButton } from '../support/phone'

const openHome = openAsClient('/home')

async function openMachineStep(page, t, type = 'general') {
  await pressButton(page, t('post.title'))
  await chooseOption(page, t(`order.types.${type}.title`))
  await pressButton(page, t('common.next'))
  await chooseOption(page, t('machines.classes.small.name'))
  if (type !== 'general') return
  await page.getByRole('textbox', { name: t('post.fields.priceKrw') }).fill('650000')
}

async function openScheduleStep(page, t, type) {
  await openMachineStep(page, t, type)
  await pressButton(page, t('common.next'))
}

function getAddressInput(page, t) {
  return page.getByRole('textbox', { name: t('post.fields.siteAddress') })
}

defineScreenshot('post-type', openHome, (page, t) => pressButton(page, t('post.title')))
defineScreenshot('post-machine', openHome, (page, t) => openMachineStep(page, t, 'urgent'))
defineScreenshot('post-machine-end', openHome, async (page, t) => {
  await openMachineStep(page, t)
})
defineScreenshot('post-machine-invalid', openAsClient('/post/machine'), (page, t) =>
  pressButton(page, t('common.next')),
)
defineScreenshot('post-guide-sheet', openAsClient('/post/machine'), async (page, t) => {
  await pressButton(page, t('guide.title'))
  await chooseOption(page, t('guide.jobs.foundation'))
  await chooseOption(page, t('guide.widths.medium'))
})
for (const type of ['general', 'urgent', 'monthly']) {
  defineScreenshot(`post-schedule-${type}`, openHome, (page, t) => openScheduleStep(page, t, type))
}
defineScreenshot('post-address-suggestions', openHome, async (page, t) => {
  await openScheduleStep(page, t)
  await getAddressInput(page, t).fill('포곡읍')
  await page.getByRole('button', { name: /금어리/ }).scrollIntoViewIfNeeded()
})
defineScreenshot('post-address-not-found', openHome, async (page, t) => {
  await openScheduleStep(page, t)
  await getAddressInput(page, t).fill('없는동네 123')
  await pressButton(page, t('post.submit'))
})
