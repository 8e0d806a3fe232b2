import * as ImagePicker from 'expo-image-picker'
import { testOnAndroid, testOnIos } from '@/testing/platformTests'
import { nativeImagePicker } from './nativeImagePicker'

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}))

const asset = { uri: 'file:///cache/photo.png', fileSize: 12_000_000, mimeType: 'image/png' }

function pickAsset(pickedAsset) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [pickedAsset] })
  return nativeImagePicker.pickPhoto()
}

beforeEach(() => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true })
})

test("gives the photo in the form of React Native's FormData", async () => {
  const { formFile } = await pickAsset(asset)
  expect(formFile).toEqual({ uri: asset.uri, name: 'licence', type: 'image/png' })
})

test('gives a photo of unknown type one, since Android sends no part without it', async () => {
  const { formFile } = await pickAsset({ ...asset, mimeType: null })
  expect(formFile.type).toBe('image/jpeg')
})

test('asks for a format that the server reads', async () => {
  await pickAsset(asset)
  const [options] = ImagePicker.launchImageLibraryAsync.mock.lastCall
  expect(options.preferredAssetRepresentationMode).toBe('compatible')
  expect(options.quality).toBeLessThan(1)
})

test('reports a cancelled pick', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null })
  expect(await nativeImagePicker.pickPhoto()).toEqual({ status: 'cancelled' })
})

testOnIos('opens no picker after a denial', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false })
  expect(await nativeImagePicker.pickPhoto()).toEqual({ status: 'denied' })
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled()
})

testOnIos("gives the copy's size", async () => {
  expect((await pickAsset(asset)).sizeBytes).toBe(asset.fileSize)
})

testOnAndroid('requests no storage permission', async () => {
  await pickAsset(asset)
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled()
})

testOnAndroid("does not give the original's size for the compressed copy", async () => {
  expect((await pickAsset(asset)).sizeBytes).toBeUndefined()
})
