import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { getProfileQuery } from '@/src/api/profiles'
import { subscriptionQuery } from '@/src/api/subscription'
import { Badge } from '@/src/components/common/Badge'
import { Banner } from '@/src/components/common/Banner'
import { HeaderButton } from '@/src/components/common/Header'
import { ListRow, RowGroup } from '@/src/components/common/ListRow'
import { QueryFallback } from '@/src/components/common/QueryFallback'
import { Screen, ScrollBody } from '@/src/components/common/Screen'
import { TabHeader } from '@/src/components/common/TabHeader'
import { EquipmentCard } from '@/src/components/profiles/EquipmentCard'
import { ProfileIdentity, ReputationCards } from '@/src/components/profiles/ProfileParts'
import { formatUsage } from '@/src/components/subscription/formatUsage'
import { LICENCE_TONES } from '@/src/constants/licences'
import { useAccount } from '@/src/hooks/useAccount'
import { useScreenQuery } from '@/src/hooks/useScreenQuery'
import { joinParts } from '@/src/utils/formatOrders'

function editYard() {
  router.push('/operator/yard')
}

function OperatorRows({ operatorProfile }) {
  const { t } = useTranslation()
  const { data: subscription } = useScreenQuery(subscriptionQuery)
  const { licenceStatus, yardAddress } = operatorProfile
  return (
    <RowGroup>
      <ListRow
        icon="shield-checkmark-outline"
        title={t('licence.title')}
        trailing={
          <Badge label={t(`licence.${licenceStatus}.label`)} tone={LICENCE_TONES[licenceStatus]} />
        }
        onPress={() => router.push('/operator/licence')}
      />
      <ListRow
        icon="location-outline"
        title={t('yard.title')}
        subtitle={yardAddress}
        onPress={editYard}
      />
      <ListRow
        icon="time-outline"
        title={t('history.title')}
        onPress={() => router.push('/operator/history')}
      />
      <ListRow
        icon="ticket-outline"
        title={t('subscription.title')}
        subtitle={
          subscription &&
          joinParts([t(`subscription.tiers.${subscription.tier}`), formatUsage(subscription)])
        }
        onPress={() => router.push('/subscription')}
      />
    </RowGroup>
  )
}

export function OwnProfileScreen() {
  const { t } = useTranslation()
  const { id, operatorProfile } = useAccount()
  const query = useScreenQuery(getProfileQuery(id, 'operator'))
  const profile = query.data

  const editButton = (
    <HeaderButton icon="create-outline" label={t('profile.edit')} onPress={editYard} />
  )
  const header = (
    <TabHeader title={t('tabs.profile')}>
      {profile && <ProfileIdentity profile={profile} trailing={editButton} />}
    </TabHeader>
  )

  return (
    <Screen isTab header={header} query={query}>
      <ScrollBody onRefresh={query.refetch}>
        {!operatorProfile.yardAddress && (
          <Banner
            icon="location"
            title={t('nearby.noYardTitle')}
            action={{ label: t('common.set'), onPress: editYard }}
          />
        )}
        {profile ? (
          <>
            <ReputationCards profile={profile} />
            <EquipmentCard equipment={profile.equipment} isEditable />
            <OperatorRows operatorProfile={operatorProfile} />
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
    </Screen>
  )
}
