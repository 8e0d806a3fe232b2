import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { getProfileQuery } from '@/src/api/profiles'
import { ChooseFromProfile, useListedBid } from '@/src/components/bids/ChooseFromProfile'
import { BlockSheet } from '@/src/components/blocks/BlockSheet'
import { StackHeader } from '@/src/components/common/Header'
import { ListRow, RowGroup } from '@/src/components/common/ListRow'
import { FallbackScreen, getVisibleData } from '@/src/components/common/QueryFallback'
import { Screen, ScrollBody } from '@/src/components/common/Screen'
import { useAccount } from '@/src/hooks/useAccount'
import { useScreenQuery } from '@/src/hooks/useScreenQuery'
import { goBack } from '@/src/utils/navigation'
import { EquipmentCard } from './EquipmentCard'
import { ProfileIdentity, ReputationCards } from './ProfileParts'

export function UserProfileScreen() {
  const { t } = useTranslation()
  const { userId, role, ...bidParams } = useLocalSearchParams()
  const listedBid = useListedBid(bidParams)
  const isOwnProfile = useAccount().id === userId
  const [isBlockSheetOpen, setIsBlockSheetOpen] = useState(false)
  const query = useScreenQuery(getProfileQuery(userId, role))
  const profile = getVisibleData(query)

  const header = (
    <StackHeader title={t('tabs.profile')}>
      {profile && <ProfileIdentity profile={profile} />}
    </StackHeader>
  )
  if (!profile) return <FallbackScreen header={header} query={query} />

  return (
    <Screen
      header={header}
      query={query}
      footer={listedBid && <ChooseFromProfile {...listedBid} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <ReputationCards profile={profile} />
        {profile.role === 'operator' && <EquipmentCard equipment={profile.equipment} />}
        {!isOwnProfile && (
          <RowGroup>
            <ListRow
              icon="ban-outline"
              title={t('block.open')}
              isDestructive
              onPress={() => setIsBlockSheetOpen(true)}
            />
          </RowGroup>
        )}
      </ScrollBody>
      {isBlockSheetOpen && (
        <BlockSheet user={profile} onBlocked={goBack} onClose={() => setIsBlockSheetOpen(false)} />
      )}
    </Screen>
  )
}
