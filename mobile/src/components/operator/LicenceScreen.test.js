import { screen } from '@testing-library/react-native'
import limits from '@/src/config/limits.json'
import { createOperatorAccount, createOperatorProfile } from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { advanceTime, getButton, performAction, pressButton, t } from '@/testing/interactions'
import { adapters, renderApp, serveAccount } from '@/testing/renderApp'

const UPLOAD_ROUTE = 'PUT /me/licence'
const formFile = { uri: 'file:///licence.jpg', name: 'licence', type: 'image/jpeg' }
const photo = { status: 'picked', uri: formFile.uri, sizeBytes: 2_000_000, formFile }

function createAccount(licence) {
  return createOperatorAccount({ operatorProfile: createOperatorProfile(licence) })
}

async function pickPhoto(result) {
  adapters.imagePicker.pickPhoto.mockResolvedValue(result)
  await renderApp('/operator/licence', createAccount())
  await pressButton(t('licence.pick'))
}

async function uploadPhoto(result = photo) {
  await pickPhoto(result)
  await pressButton(t('licence.upload'))
}

test('asks for no photo access on opening', async () => {
  await renderApp('/operator/licence', createAccount())
  expect(screen.getByText(t('licence.coverTitle'))).toBeVisible()
  expect(adapters.imagePicker.pickPhoto).not.toHaveBeenCalled()
})

test('leads to the system settings when photo access is denied', async () => {
  await pickPhoto({ status: 'denied' })
  expect(screen.getByText(t('licence.deniedTitle'))).toBeVisible()
  await pressButton(t('tabs.settings'))
  expect(adapters.openSystemSettings).toHaveBeenCalledTimes(1)
})

test('keeps the chosen photo when a second pick is cancelled', async () => {
  await pickPhoto(photo)
  adapters.imagePicker.pickPhoto.mockResolvedValue({ status: 'cancelled' })
  await pressButton(t('licence.pickAnother'))
  expect(getButton(t('licence.upload'))).toBeEnabled()
})

test('refuses an oversized photo without sending it', async () => {
  await uploadPhoto({ ...photo, sizeBytes: limits.MAX_LICENCE_BYTES + 1 })
  expect(screen.getByText(t('errors.image_too_large'))).toBeVisible()
  expect(server.getRequests(UPLOAD_ROUTE)).toEqual([])
})

test('explains a file that the server cannot read', async () => {
  server.refuse(UPLOAD_ROUTE, 422, 'image_invalid')
  await uploadPhoto()
  expect(screen.getByText(t('errors.image_invalid'))).toBeVisible()
})

test('shows the progress of an upload that takes longer than other calls', async () => {
  server.hold(UPLOAD_ROUTE)
  await uploadPhoto()
  await advanceTime(20_000)
  await performAction(() =>
    server.getRequests(UPLOAD_ROUTE)[0].reportUploadProgress({ progress: 0.4 }),
  )
  expect(screen.getByText(t('licence.uploading', { percent: 40 }))).toBeVisible()
})

test('shows the pending state after the upload', async () => {
  const licence = { licenceStatus: 'pending', licenceRejectionReason: null }
  server.respond(UPLOAD_ROUTE, () => {
    serveAccount(createAccount(licence))
    return licence
  })
  await uploadPhoto()
  expect(server.getBodies(UPLOAD_ROUTE)[0].has('file')).toBe(true)
  expect(screen.getByText(t('licence.pending.title'))).toBeVisible()
})

test('gives the reason for a rejection', async () => {
  const licence = { licenceStatus: 'rejected', licenceRejectionReason: 'The photo is blurred' }
  await renderApp('/operator/licence', createAccount(licence))
  expect(screen.getByText('The photo is blurred')).toBeVisible()
})
