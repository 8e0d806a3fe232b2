import * as ImagePicker from 'expo-image-picker'
import { Platform } from 'react-native'

const IS_ANDROID = Platform.OS === 'android'

/** Android's photo picker needs no permission, so app.config.js removes the storage permissions. */
async function requestPhotoAccess() {
  return IS_ANDROID || (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted
}

export const nativeImagePicker = {
  /** @returns {Promise<import('./context').PhotoResult>} */
  async pickPhoto() {
    if (!(await requestPhotoAccess())) return { status: 'denied' }

    const { canceled, assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      // Under 1, Android re-encodes the photo, which turns HEIC into JPEG.
      quality: 0.8,
      // An iPhone stores HEIC, which the server does not read; this asks for JPEG.
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    })
    if (canceled) return { status: 'cancelled' }

    const [{ uri, fileSize, mimeType }] = assets
    const formFile = { uri, name: 'licence', type: mimeType ?? 'image/jpeg' }
    // Android reports the size of the original, not of the smaller copy at `uri`.
    return { status: 'picked', uri, sizeBytes: IS_ANDROID ? undefined : fileSize, formFile }
  },
}
