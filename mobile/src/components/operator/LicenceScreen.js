import { Image } from 'expo-image'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useAdapters } from '@/src/adapters/context'
import { ApiError } from '@/src/api/errors'
import { uploadLicence } from '@/src/api/profiles'
import { Banner, ErrorBanner } from '@/src/components/common/Banner'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { StackHeader } from '@/src/components/common/Header'
import { IconCircle } from '@/src/components/common/IconCircle'
import { Column } from '@/src/components/common/Layout'
import { ProgressBar } from '@/src/components/common/Progress'
import { Screen, ScrollBody } from '@/src/components/common/Screen'
import { Heading, MutedText, Text } from '@/src/components/common/Text'
import limits from '@/src/config/limits.json'
import { colors, radii } from '@/src/config/theme'
import { LICENCE_TONES } from '@/src/constants/licences'
import { useAccount } from '@/src/hooks/useAccount'
import { useAction } from '@/src/hooks/useAction'
import { showToast } from '@/src/stores/toastStore'
import { LicenceExample } from './LicenceExample'

const STATUS_ICONS = {
  none: 'id-card',
  pending: 'hourglass',
  verified: 'shield-checkmark',
  rejected: 'close-circle',
}

function LicenceStatusCard({ licenceStatus, licenceRejectionReason }) {
  const { t } = useTranslation()
  return (
    <Card>
      <Column gap="sm" isCentered>
        <IconCircle
          icon={STATUS_ICONS[licenceStatus]}
          tone={LICENCE_TONES[licenceStatus]}
          size={80}
        />
        <Heading isCentered>{t(`licence.${licenceStatus}.title`)}</Heading>
        {licenceStatus === 'rejected' && licenceRejectionReason && (
          <Text variant="strong" color={colors.danger} isCentered>
            {licenceRejectionReason}
          </Text>
        )}
        <MutedText isCentered>{t(`licence.${licenceStatus}.text`)}</MutedText>
      </Column>
    </Card>
  )
}

export function LicenceScreen() {
  const { t } = useTranslation()
  const { imagePicker, openSystemSettings } = useAdapters()
  const { licenceStatus = 'none', licenceRejectionReason } = useAccount().operatorProfile ?? {}
  const isPhotoNeeded = ['none', 'rejected'].includes(licenceStatus)
  const [pickResult, setPickResult] = useState(null)
  const [progress, setProgress] = useState(0)
  const photo = pickResult?.status === 'picked' ? pickResult : null

  async function uploadPhoto() {
    if (photo.sizeBytes > limits.MAX_LICENCE_BYTES) throw new ApiError({ code: 'image_too_large' })
    setProgress(0)
    await uploadLicence(photo.formFile, setProgress)
  }
  const uploading = useAction(uploadPhoto, {
    successMessage: t('licence.uploaded'),
    onSuccess: () => setPickResult(null),
  })

  async function pickPhoto() {
    uploading.reset()
    try {
      const result = await imagePicker.pickPhoto()
      if (result.status !== 'cancelled') setPickResult(result)
    } catch {
      showToast(t('errors.image_invalid'), 'error')
    }
  }

  const footer = (
    <>
      <ErrorBanner error={uploading.error} />
      {uploading.isPending && <ProgressBar fraction={progress} trackColor={colors.fill} />}
      {photo && (
        <Button
          label={
            uploading.isPending
              ? t('licence.uploading', { percent: Math.round(progress * 100) })
              : t('licence.upload')
          }
          isWrite
          isLoading={uploading.isPending}
          onPress={uploading.run}
        />
      )}
      <Button
        label={t(isPhotoNeeded && !photo ? 'licence.pick' : 'licence.pickAnother')}
        icon="image-outline"
        variant={isPhotoNeeded && !photo ? 'primary' : 'outline'}
        isDisabled={uploading.isPending}
        onPress={pickPhoto}
      />
    </>
  )

  return (
    <Screen header={<StackHeader title={t('licence.title')} />} footer={footer}>
      <ScrollBody>
        {pickResult?.status === 'denied' && (
          <Banner
            role="alert"
            tone="danger"
            title={t('licence.deniedTitle')}
            text={t('licence.deniedText')}
            action={{ label: t('tabs.settings'), onPress: openSystemSettings }}
          />
        )}
        {photo ? (
          <Image
            source={photo.uri}
            accessibilityLabel={t('licence.preview')}
            contentFit="contain"
            cachePolicy="none"
            style={styles.photo}
          />
        ) : (
          <LicenceStatusCard
            licenceStatus={licenceStatus}
            licenceRejectionReason={licenceRejectionReason}
          />
        )}
        {(isPhotoNeeded || photo) && <LicenceExample />}
      </ScrollBody>
    </Screen>
  )
}

const styles = StyleSheet.create({
  photo: { height: 220, borderRadius: radii.card, backgroundColor: colors.fill },
})
