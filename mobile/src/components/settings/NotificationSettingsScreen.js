import { useTranslation } from 'react-i18next'
import { PushPermissionBanner } from '@/src/components/account/AccountBanners'
import { Card } from '@/src/components/common/Card'
import { StackHeader } from '@/src/components/common/Header'
import { RowGroup, SwitchRow } from '@/src/components/common/ListRow'
import { PickerField } from '@/src/components/common/PickerField'
import { Screen, ScrollBody } from '@/src/components/common/Screen'
import { SectionTitle } from '@/src/components/common/SectionTitle'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { showToast } from '@/src/stores/toastStore'
import { useAccountSettings } from './useAccountSettings'

const DEFAULT_QUIET_HOURS = { start: '22:00', end: '06:00' }

export function NotificationSettingsScreen() {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const { settings, saveSettings } = useAccountSettings()
  const { quietHours, operatorProfile } = settings

  function renderSwitch(name, value, onChange) {
    return (
      <SwitchRow
        title={t(`notificationSettings.${name}.title`)}
        subtitle={t(`notificationSettings.${name}.text`)}
        value={value}
        isDisabled={!isOnline}
        onChange={onChange}
      />
    )
  }

  function renderToggle(name, field) {
    return renderSwitch(name, settings[field], (isOn) => saveSettings({ [field]: isOn }))
  }

  function changeQuietHours(changes) {
    const range = { ...quietHours, ...changes }
    if (range.start === range.end) showToast(t('notificationSettings.sameTimes'), 'error')
    else saveSettings({ quietHours: range })
  }

  return (
    <Screen header={<StackHeader title={t('notificationSettings.title')} />}>
      <ScrollBody>
        <PushPermissionBanner />
        <RowGroup>
          {renderToggle('order_updates', 'notifyOrderUpdates')}
          {renderToggle('bids', 'notifyBids')}
          {renderToggle('chat', 'notifyChat')}
          {operatorProfile && renderToggle('new_orders', 'notifyNewOrders')}
        </RowGroup>
        {operatorProfile && settings.notifyNewOrders && (
          <>
            <SectionTitle title={t('notificationSettings.newOrderSection')} />
            <RowGroup>
              {renderToggle('ownClasses', 'notifyOwnClassesOnly')}
              {renderSwitch('quietHours', quietHours !== null, (isOn) =>
                saveSettings({ quietHours: isOn ? DEFAULT_QUIET_HOURS : null }),
              )}
            </RowGroup>
            {quietHours && (
              <Card>
                {['start', 'end'].map((edge) => (
                  <PickerField
                    key={edge}
                    mode="time"
                    label={t(`notificationSettings.quietHours.${edge}`)}
                    value={quietHours[edge]}
                    onChange={(time) => changeQuietHours({ [edge]: time })}
                  />
                ))}
              </Card>
            )}
          </>
        )}
      </ScrollBody>
    </Screen>
  )
}
