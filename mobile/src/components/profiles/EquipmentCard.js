import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { MachineThumbnail } from '@/src/components/common/Excavator'
import { Icon } from '@/src/components/common/Icon'
import { Column } from '@/src/components/common/Layout'
import { Heading, MutedText, Text } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { colors, spacing } from '@/src/config/theme'
import { formatMachine, formatMachineOptions, joinParts } from '@/src/utils/formatOrders'

export function MachineRow({ machine, isEditable }) {
  const { t } = useTranslation()
  const options = formatMachineOptions(machine)
  const content = (
    <>
      <MachineThumbnail bucketClass={machine.bucketClass} />
      <Column isFlexible>
        <Text variant="strong">{formatMachine(machine)}</Text>
        <MutedText>
          {joinParts([machine.model, t('equipment.modelYear', { year: machine.year })])}
        </MutedText>
        {options !== '' && <MutedText variant="caption">{options}</MutedText>}
      </Column>
    </>
  )
  if (!isEditable) return <View style={styles.row}>{content}</View>
  return (
    <Touchable onPress={() => router.push(`/operator/equipment/${machine.id}`)} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={20} color={colors.textMuted} />
    </Touchable>
  )
}

export function EquipmentCard({ equipment, isEditable }) {
  const { t } = useTranslation()
  return (
    <Card>
      <Heading variant="strong">{t('equipment.title')}</Heading>
      {equipment.length === 0 && (
        <MutedText>{t(isEditable ? 'equipment.emptyOwn' : 'equipment.none')}</MutedText>
      )}
      {equipment.map((machine) => (
        <MachineRow key={machine.id} machine={machine} isEditable={isEditable} />
      ))}
      {isEditable && (
        <Button
          label={t('equipment.add')}
          icon="add"
          variant="outline"
          isCompact
          onPress={() => router.push('/operator/equipment/new')}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
})
