import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AmountField } from '@/src/components/common/AmountField'
import { Button, TextButton } from '@/src/components/common/Button'
import { Field } from '@/src/components/common/Field'
import { Column, Row } from '@/src/components/common/Layout'
import { FormBody } from '@/src/components/common/Screen'
import { Heading } from '@/src/components/common/Text'
import { BucketClassOptions } from '@/src/components/machines/BucketClassOptions'
import { MachineGuideSheet } from '@/src/components/machines/MachineGuideSheet'
import { AttachmentsField, UndercarriageField } from '@/src/components/machines/MachineOptionFields'
import { updateDraft } from '@/src/stores/draftStore'
import { validateMachineStep } from '@/src/utils/orderValidation'
import { FormErrorSummary } from './FormErrorSummary'
import { PaymentTermField } from './PaymentTermField'
import { PostStepScreen } from './PostStepScreen'
import { PriceGuide, usePriceGuide } from './PriceGuide'
import { STEP_ROUTES } from './startPosting'
import { useDraftForm } from './useDraftForm'

export function MachineStepScreen() {
  const { t } = useTranslation()
  const { draft, errors, getFieldProps, handleSubmit } = useDraftForm(validateMachineStep)
  const priceGuide = usePriceGuide(draft.type === 'general' ? draft.bucketClass : null)
  const [isGuideOpen, setIsGuideOpen] = useState(false)

  function applyRecommendation({ bucketClass, attachments }) {
    // The guide decides only about the breaker, so the other attachments stay.
    const otherAttachments = draft.attachments.filter((attachment) => attachment !== 'breaker')
    updateDraft({ bucketClass, attachments: [...attachments, ...otherAttachments] })
    setIsGuideOpen(false)
  }

  const footer = (
    <>
      <FormErrorSummary errors={errors} />
      <Button
        label={t('common.next')}
        onPress={handleSubmit(() => router.push(STEP_ROUTES.schedule))}
      />
    </>
  )

  return (
    <PostStepScreen step="machine" footer={footer}>
      <FormBody>
        <Column>
          <Heading variant="title">{t('post.machineQuestion')}</Heading>
          <Row>
            <TextButton label={t('guide.title')} onPress={() => setIsGuideOpen(true)} />
          </Row>
          <Field error={errors.bucketClass}>
            <BucketClassOptions {...getFieldProps('bucketClass')} />
          </Field>
        </Column>
        {draft.type === 'general' && (
          <Column gap="sm">
            <AmountField
              label={t('post.fields.priceKrw')}
              orderType={draft.type}
              firstStepKrw={priceGuide?.lowKrw}
              {...getFieldProps('priceKrw')}
            />
            <PriceGuide guide={priceGuide} />
          </Column>
        )}
        <UndercarriageField {...getFieldProps('undercarriage')} />
        <AttachmentsField {...getFieldProps('attachments')} />
        <PaymentTermField {...getFieldProps('paymentTerm')} />
      </FormBody>
      {isGuideOpen && (
        <MachineGuideSheet onChoose={applyRecommendation} onClose={() => setIsGuideOpen(false)} />
      )}
    </PostStepScreen>
  )
}
