import * as Clipboard from 'expo-clipboard'
import { useTranslation } from 'react-i18next'
import { Column } from '@/src/components/common/Layout'
import { ListRow, RowGroup } from '@/src/components/common/ListRow'
import { Sheet } from '@/src/components/common/Sheet'
import { MutedText, Text } from '@/src/components/common/Text'
import { showToast } from '@/src/stores/toastStore'
import { MAP_APPS, openInMapApp } from '@/src/utils/externalLinks'

export function DirectionsSheet({ order, onClose }) {
  const { t } = useTranslation()

  async function openMap(mapApp) {
    onClose()
    if (!(await openInMapApp(mapApp, order.siteAddress))) {
      showToast(t('directions.notInstalled', { app: t(`directions.apps.${mapApp}`) }), 'error')
    }
  }

  async function copyAddress() {
    await Clipboard.setStringAsync(order.siteAddress)
    onClose()
    showToast(t('directions.copied'))
  }

  return (
    <Sheet title={t('directions.open')} onClose={onClose}>
      <Column>
        <Text variant="strong" selectable>
          {order.siteAddress}
        </Text>
        {order.accessNote ? <MutedText>{order.accessNote}</MutedText> : null}
      </Column>
      <RowGroup>
        {MAP_APPS.map((mapApp) => (
          <ListRow
            key={mapApp}
            icon="navigate-outline"
            title={t(`directions.apps.${mapApp}`)}
            chevron="open-outline"
            onPress={() => openMap(mapApp)}
          />
        ))}
        <ListRow
          icon="copy-outline"
          title={t('directions.copy')}
          chevron={null}
          onPress={copyAddress}
        />
      </RowGroup>
    </Sheet>
  )
}
