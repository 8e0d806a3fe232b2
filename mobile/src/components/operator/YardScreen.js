import { useTranslation } from 'react-i18next'
import { saveOperatorProfile } from '@/src/api/profiles'
import {
  AddressField,
  isAddressError,
  SUGGESTIONS_HEIGHT,
} from '@/src/components/common/AddressField'
import { Banner } from '@/src/components/common/Banner'
import { FormScreen } from '@/src/components/common/FormScreen'
import { NumberField } from '@/src/components/common/TextField'
import limits from '@/src/config/limits.json'
import { useAccount } from '@/src/hooks/useAccount'
import { useAction } from '@/src/hooks/useAction'
import { useForm } from '@/src/hooks/useForm'
import { validateNumberRange, validateRequiredText } from '@/src/utils/validation'

function validateYard({ yardAddress, yearsExperience }) {
  return {
    yardAddress: validateRequiredText(yardAddress, limits.MAX_ADDRESS_LENGTH),
    yearsExperience: validateNumberRange(yearsExperience, 0, limits.MAX_YEARS_EXPERIENCE),
  }
}

export function YardScreen() {
  const { t } = useTranslation()
  const profile = useAccount().operatorProfile
  const initialValues = profile?.yardAddress
    ? { yardAddress: profile.yardAddress, yearsExperience: profile.yearsExperience }
    : { yardAddress: '', yearsExperience: null }
  const form = useForm(initialValues, validateYard)
  const saving = useAction(() => saveOperatorProfile(form.values), {
    successMessage: t('common.saved'),
  })

  return (
    <FormScreen
      title={t('yard.title')}
      form={form}
      action={saving}
      error={isAddressError(saving.error) ? null : saving.error}
      clearance={SUGGESTIONS_HEIGHT}
    >
      <Banner
        tone="neutral"
        icon="navigate"
        text={t('nearby.noYardText', { radius: limits.DISPATCH_RADIUS_KM })}
      />
      <AddressField
        label={t('yard.address')}
        hint={t('yard.privacy')}
        submitAction={saving}
        {...form.getFieldProps('yardAddress')}
      />
      <NumberField
        label={t('yard.experience')}
        unit={t('yard.yearsUnit')}
        {...form.getFieldProps('yearsExperience')}
      />
    </FormScreen>
  )
}
