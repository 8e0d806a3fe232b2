import { Redirect, Tabs } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/src/components/common/Icon'
import { colors, spacing, typography } from '@/src/config/theme'
import { useAccount } from '@/src/hooks/useAccount'

const TAB_BAR_HEIGHT = 62

const TABS = [
  { name: 'home', icon: 'home', roles: ['client'] },
  { name: 'history', icon: 'time', roles: ['client'] },
  { name: 'nearby', icon: 'navigate', roles: ['operator'] },
  { name: 'jobs', icon: 'briefcase', roles: ['operator'] },
  { name: 'profile', icon: 'person', roles: ['operator'] },
  { name: 'settings', icon: 'settings', roles: ['client', 'operator'] },
]

export function TabNavigator() {
  const { t } = useTranslation()
  const { activeRole } = useAccount()
  const insets = useSafeAreaInsets()

  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.text,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: typography.badge,
    tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
  }

  return (
    <Tabs screenOptions={screenOptions}>
      {TABS.map(({ name, icon, roles }) => (
        <Tabs.Protected key={name} guard={roles.includes(activeRole)}>
          <Tabs.Screen
            name={name}
            options={{
              title: t(`tabs.${name}`),
              tabBarIcon: ({ focused, color }) => (
                <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
              ),
            }}
          />
        </Tabs.Protected>
      ))}
      <Tabs.Screen name="index" options={{ href: null }} />
    </Tabs>
  )
}

export function HomeRedirect() {
  return <Redirect href={useAccount().activeRole === 'operator' ? '/nearby' : '/home'} />
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, borderTopColor: colors.border, backgroundColor: colors.surface },
})
