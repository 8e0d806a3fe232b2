// The Post order form, one step per function.
import { SITE_ADDRESS } from './Marketplace'
import { chooseOption, fillField, pressButton } from './phone'

export async function chooseOrderType(page, typeName) {
  await pressButton(page, 'Post order')
  await chooseOption(page, `${typeName} order`)
  await pressButton(page, 'Next')
}

export async function chooseMachine(page, price) {
  await chooseOption(page, '0.3 m³ small')
  if (price) await fillField(page, 'Price per day', price)
  await pressButton(page, 'Next')
}

export async function submitOrder(page, siteAddress = SITE_ADDRESS) {
  await fillField(page, 'Site address', siteAddress)
  await pressButton(page, 'Post this order')
}
