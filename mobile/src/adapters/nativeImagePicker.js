import * as ImagePicker from 'expo-image-picker'

export const nativeImagePicker = {
  /** @returns {Promise<import('./context').PhotoResult>} */
  async pickPhoto() {
    const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync()
    if (!granted) return { status: 'denied' }

    const { canceled, assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      quality: 0.8,
      // An iPhone stores HEIC, which the server does not read; this asks for JPEG.
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    })
    if (canceled) return { status: 'cancelled' }

    const [{ uri, fileSize, mimeType = 'image/jpeg' }] = assets
    const formFile = { uri, name: 'licence', type: mimeType }
    return { status: 'picked', uri, sizeBytes: fileSize, formFile }
  },
}
