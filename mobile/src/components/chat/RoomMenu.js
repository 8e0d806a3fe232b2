import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useBlockSheetProps } from '@/src/components/blocks/BlockSheet'
import { ListRow, RowGroup } from '@/src/components/common/ListRow'
import { ActionSheet } from '@/src/components/common/Sheet'
import { formatUserName } from '@/src/utils/formatOrders'

/** The menu turns into the report form inside one sheet: iOS cannot swap two modals at once. */
export function RoomMenu({ thread, counterpartRole, canBlock, onClose }) {
  const { t } = useTranslation()
  const [isReporting, setIsReporting] = useState(false)
  const { counterpart } = thread
  const order = { ...thread.order, agreedPriceKrw: thread.agreedPriceKrw }
  const blockSheetProps = useBlockSheetProps({ user: counterpart, order, onClose })

  function openRoute(route) {
    onClose()
    router.push(route)
  }

  if (isReporting) return <ActionSheet {...blockSheetProps} />
  return (
    <ActionSheet
      title={formatUserName(counterpart)}
      action={blockSheetProps.action}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={t('chat.viewOrder')}
          onPress={() => openRoute(`/orders/${thread.orderId}`)}
        />
        {!thread.isClosed && (
          <ListRow
            icon="person-outline"
            title={t('chat.viewProfile')}
            onPress={() => openRoute(`/users/${counterpart.id}?role=${counterpartRole}`)}
          />
        )}
        {canBlock && (
          <ListRow
            icon="ban-outline"
            title={t('block.open')}
            isDestructive
            onPress={() => setIsReporting(true)}
          />
        )}
      </RowGroup>
    </ActionSheet>
  )
}
