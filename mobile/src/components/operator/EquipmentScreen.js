import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { equipmentQuery } from '@/src/api/profiles'
import { StackHeader } from '@/src/components/common/Header'
import { FallbackScreen } from '@/src/components/common/QueryFallback'
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen'
import { useScreenQuery } from '@/src/hooks/useScreenQuery'
import { EquipmentForm } from './EquipmentForm'

export function NewEquipmentScreen() {
  return <EquipmentForm />
}

export function EditEquipmentScreen() {
  const { t } = useTranslation()
  const { equipmentId } = useLocalSearchParams()
  const query = useScreenQuery({ ...equipmentQuery, gcTime: 0 })
  // The form keeps the machine that it opened with, even once a delete has removed it from the list.
  const [machine, setMachine] = useState(null)
  const listedMachine = query.data?.items.find((item) => item.id === equipmentId)
  if (listedMachine && !machine) setMachine(listedMachine)

  if (machine) return <EquipmentForm machine={machine} />
  if (query.data) return <NotFoundScreen />
  return <FallbackScreen header={<StackHeader title={t('equipment.edit')} />} query={query} />
}
