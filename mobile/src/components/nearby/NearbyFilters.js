import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { Chip, ChoiceChips, WrappingChips } from '@/src/components/common/Chip'
import { layoutStyles } from '@/src/components/common/Layout'
import { Sheet } from '@/src/components/common/Sheet'
import { BucketClassOptions } from '@/src/components/machines/BucketClassOptions'
import { ORDER_TYPES } from '@/src/constants/orders'
import { setFilters, useFilterStore } from '@/src/stores/filterStore'
import { formatBucketClass } from '@/src/utils/formatOrders'

export function NearbyFilters() {
  const { t } = useTranslation()
  const { type, bucketClass } = useFilterStore()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function chooseBucketClass(chosenClass) {
    setFilters({ bucketClass: chosenClass })
    setIsSheetOpen(false)
  }

  return (
    <>
      <WrappingChips>
        <ChoiceChips
          options={[null, ...ORDER_TYPES]}
          getLabel={(option) => (option ? t(`order.types.${option}.name`) : t('common.all'))}
          value={type}
          onChange={(chosenType) => setFilters({ type: chosenType })}
        />
        <View style={layoutStyles.flexible} />
        <Chip
          label={bucketClass ? formatBucketClass(bucketClass, 'size') : t('order.machine')}
          icon="chevron-down"
          isSelected={bucketClass !== null}
          onPress={() => setIsSheetOpen(true)}
        />
      </WrappingChips>
      {isSheetOpen && (
        <Sheet
          title={t('order.machine')}
          onClose={() => setIsSheetOpen(false)}
          footer={
            <Button
              label={t('nearby.anyMachine')}
              variant="outline"
              onPress={() => chooseBucketClass(null)}
            />
          }
        >
          <BucketClassOptions value={bucketClass} onChange={chooseBucketClass} />
        </Sheet>
      )}
    </>
  )
}
