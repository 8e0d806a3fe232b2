import { screen } from '@testing-library/react-native'
import {
  createEquipment,
  createOperatorAccount,
  createPage,
  createProfile,
} from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { chooseOption, pressButton, t, typeText } from '@/testing/interactions'
import { testLoadingStates } from '@/testing/loadingStates'
import { renderApp } from '@/testing/renderApp'

const PROFILE_ROUTE = 'GET /users/{userId}'
const MACHINE_PATH = '/me/equipment/{equipmentId}'

function serveEquipment(equipment) {
  server.respond(PROFILE_ROUTE, createProfile({ equipment }))
  server.respond('GET /me/equipment', createPage(equipment))
}

function renderProfile() {
  return renderApp('/profile', createOperatorAccount())
}

async function addMachine(typedYear) {
  serveEquipment([])
  await renderProfile()
  await pressButton(t('equipment.add'))
  await typeText(t('equipment.model'), 'DX140W')
  await typeText(t('equipment.year'), typedYear)
  await chooseOption(t('machines.undercarriages.wheeled'))
  await pressButton(t('common.save'))
}

async function openMachine() {
  serveEquipment([createEquipment()])
  await renderProfile()
  await pressButton(/DX140W/)
}

testLoadingStates({
  open: renderProfile,
  route: PROFILE_ROUTE,
  body: createProfile(),
  expectedText: t('equipment.emptyOwn'),
})

test('adds a machine and lists it under its trade name', async () => {
  server.respond('POST /me/equipment', ({ body }) => {
    serveEquipment([createEquipment(body)])
    return createEquipment(body)
  })
  await addMachine('2022')
  expect(server.getBodies('POST /me/equipment')).toEqual([
    { bucketClass: '0.6', model: 'DX140W', year: 2022, undercarriage: 'wheeled', attachments: [] },
  ])
  expect(screen.getByText(/06W$/)).toBeVisible()
})

test('refuses a model year after next year', async () => {
  await addMachine('2028')
  expect(screen.getByText(t('validation.range', { minimum: 1980, maximum: 2027 }))).toBeVisible()
})

test('saves a changed machine', async () => {
  server.respond(`PUT ${MACHINE_PATH}`, createEquipment())
  await openMachine()
  await pressButton(t('machines.attachments.grapple'), 'checkbox')
  await pressButton(t('common.save'))
  expect(server.getBodies(`PUT ${MACHINE_PATH}`)).toMatchObject([{ attachments: ['grapple'] }])
})

test('deletes a machine after a confirmation', async () => {
  server.respond(`DELETE ${MACHINE_PATH}`, () => serveEquipment([]))
  await openMachine()
  await pressButton(t('equipment.delete'))
  await pressButton(t('common.delete'))
  expect(screen.getByText(t('equipment.emptyOwn'))).toBeVisible()
})
