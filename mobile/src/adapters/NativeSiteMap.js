import Constants from 'expo-constants'
import { Platform, StyleSheet, View } from 'react-native'
import MapView, { Circle } from 'react-native-maps'
import { colors } from '@/src/config/theme'

const APPROXIMATE_RADIUS_M = 700
const VISIBLE_DEGREES = 0.03

/** On Android the map crashes without a Google Maps key. */
export function isMapAvailable() {
  return Platform.OS !== 'android' || Boolean(Constants.expoConfig.extra?.hasAndroidMapsKey)
}

export function NativeSiteMap({ lat, lng }) {
  const center = { latitude: lat, longitude: lng }
  // On Android, MapView ignores its own pointerEvents, and a tap on a lite map leaves the app.
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <MapView
        style={StyleSheet.absoluteFill}
        region={{ ...center, latitudeDelta: VISIBLE_DEGREES, longitudeDelta: VISIBLE_DEGREES }}
        liteMode
        toolbarEnabled={false}
      >
        <Circle
          center={center}
          radius={APPROXIMATE_RADIUS_M}
          fillColor={colors.accentOverlay}
          strokeColor={colors.accentDark}
        />
      </MapView>
    </View>
  )
}
