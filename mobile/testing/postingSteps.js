import { chooseOption, pressButton, t, typeText } from './interactions'
import { renderApp } from './renderApp'

export const SITE_ADDRESS = '용인시 포곡읍 둔전리 150'

export async function openTypeStep() {
  await renderApp('/home')
  await pressButton('Post order')
}

export async function openMachineStep(type = 'general') {
  await openTypeStep()
  await chooseOption(t(`order.types.${type}.title`))
  await pressButton(t('common.next'))
}

/** Leaves a valid draft on the last step. */
export async function openScheduleStep(type = 'general') {
  await openMachineStep(type)
  await chooseOption(t('machines.classes.medium.name'))
  if (type === 'general') await typeText(t('post.fields.priceKrw'), '400000')
  await pressButton(t('common.next'))
  await typeText(t('post.fields.siteAddress'), SITE_ADDRESS)
}
