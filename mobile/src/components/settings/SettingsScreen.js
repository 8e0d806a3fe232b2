import Constants from 'expo-constants'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { RestrictionBanner } from '@/src/components/account/AccountBanners'
import { Card } from '@/src/components/common/Card'
import { Field } from '@/src/components/common/Field'
import { ListRow, RowGroup } from '@/src/components/common/ListRow'
import { Screen, ScrollBody } from '@/src/components/common/Screen'
import { SegmentedControl } from '@/src/components/common/SegmentedControl'
import { TabHeader } from '@/src/components/common/TabHeader'
import { MutedText } from '@/src/components/common/Text'
import { LANGUAGE_NAMES } from '@/src/config/i18n'
import { useAccount } from '@/src/hooks/useAccount'
import { DeleteAccountSheet, SignOutSheet } from './AccountSheets'
import { useAccountSettings } from './useAccountSettings'

const ROLES = ['client', 'operator']
const LEGAL_ICONS = {
  terms: 'document-text-outline',
  privacy: 'lock-closed-outline',
  credits: 'information-circle-outline',
}

function PreferenceCard() {
  const { t } = useTranslation()
  const { settings, saveSettings } = useAccountSettings()
  return (
    <Card>
      <Field label={t('settings.role')}>
        <SegmentedControl
          options={ROLES}
          getLabel={(role) => t(`roles.${role}`)}
          value={settings.activeRole}
          onChange={(activeRole) => saveSettings({ activeRole })}
        />
      </Field>
      <Field label={t('settings.language')}>
        <SegmentedControl
          options={Object.keys(LANGUAGE_NAMES)}
          getLabel={(locale) => LANGUAGE_NAMES[locale]}
          value={settings.locale}
          onChange={(locale) => saveSettings({ locale })}
        />
      </Field>
    </Card>
  )
}

export function SettingsScreen() {
  const { t } = useTranslation()
  const account = useAccount()
  const [sheetName, setSheetName] = useState(null)
  const closeSheet = () => setSheetName(null)

  return (
    <Screen isTab header={<TabHeader title={t('tabs.settings')} />}>
      <ScrollBody>
        <RestrictionBanner />
        <RowGroup>
          <ListRow
            icon="person-circle-outline"
            title={account.displayName}
            subtitle={account.phone ?? t('account.addPhone')}
            onPress={() => router.push('/settings/account')}
          />
          {account.activeRole === 'client' && (
            <ListRow
              icon="star-outline"
              title={t('settings.ownProfile')}
              onPress={() => router.push(`/users/${account.id}?role=client`)}
            />
          )}
        </RowGroup>
        <PreferenceCard />
        <RowGroup>
          <ListRow
            icon="notifications-outline"
            title={t('notificationSettings.title')}
            onPress={() => router.push('/settings/notifications')}
          />
          <ListRow
            icon="ban-outline"
            title={t('block.listTitle')}
            onPress={() => router.push('/settings/blocked')}
          />
        </RowGroup>
        <RowGroup>
          {Object.entries(LEGAL_ICONS).map(([name, icon]) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`legal.${name}.title`)}
              onPress={() => router.push(`/legal/${name}`)}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="log-out-outline"
            title={t('settings.signOut')}
            onPress={() => setSheetName('signOut')}
          />
          <ListRow
            icon="trash-outline"
            title={t('deletion.open')}
            isDestructive
            onPress={() => setSheetName('delete')}
          />
        </RowGroup>
        <MutedText variant="caption" isCentered>
          {t('common.appName')} {Constants.expoConfig.version}
        </MutedText>
      </ScrollBody>
      {sheetName === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {sheetName === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  )
}
