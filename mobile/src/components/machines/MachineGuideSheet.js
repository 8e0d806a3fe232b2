import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { ChoiceChips, WrappingChips } from '@/src/components/common/Chip'
import { MachineThumbnail } from '@/src/components/common/Excavator'
import { Field } from '@/src/components/common/Field'
import { Column, Row } from '@/src/components/common/Layout'
import { Sheet } from '@/src/components/common/Sheet'
import { MutedText, Text } from '@/src/components/common/Text'
import { formatBucketClass, formatMachineOptions, joinParts } from '@/src/utils/formatOrders'
import { ACCESS_WIDTHS, JOB_KINDS, recommendMachine } from '@/src/utils/machineGuide'

function Recommendation({ machine }) {
  const { t } = useTranslation()
  return (
    <Card aria-live="polite">
      <Row gap="md">
        <MachineThumbnail bucketClass={machine.bucketClass} />
        <Column isFlexible>
          <Text variant="heading">
            {joinParts([formatBucketClass(machine.bucketClass), formatMachineOptions(machine)])}
          </Text>
          <MutedText>{t(machine.isLimitedByAccess ? 'guide.limited' : 'guide.usual')}</MutedText>
        </Column>
      </Row>
    </Card>
  )
}

export function MachineGuideSheet({ onChoose, onClose }) {
  const { t } = useTranslation()
  const [jobKind, setJobKind] = useState(null)
  const [accessWidth, setAccessWidth] = useState(null)
  const machine = jobKind && accessWidth && recommendMachine(jobKind, accessWidth)

  const footer = (
    <Button
      label={
        machine
          ? t('guide.chooseNamed', { machine: formatBucketClass(machine.bucketClass) })
          : t('guide.choose')
      }
      isDisabled={!machine}
      onPress={() => onChoose(machine)}
    />
  )

  return (
    <Sheet title={t('guide.title')} onClose={onClose} footer={footer}>
      <Field label={t('guide.jobQuestion')}>
        <WrappingChips>
          <ChoiceChips
            options={JOB_KINDS}
            getLabel={(option) => t(`guide.jobs.${option}`)}
            value={jobKind}
            onChange={setJobKind}
          />
        </WrappingChips>
      </Field>
      <Field label={t('guide.accessQuestion')}>
        <WrappingChips>
          <ChoiceChips
            options={ACCESS_WIDTHS}
            getLabel={(option) => t(`guide.widths.${option}`)}
            value={accessWidth}
            onChange={setAccessWidth}
          />
        </WrappingChips>
      </Field>
      {machine && <Recommendation machine={machine} />}
    </Sheet>
  )
}
