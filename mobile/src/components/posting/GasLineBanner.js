import { useTranslation } from 'react-i18next'
import { Banner } from '@/src/components/common/Banner'
import { dialPhoneNumber } from '@/src/utils/externalLinks'

const EOCS_PHONE_NUMBER = '1644-0001'

export function GasLineBanner() {
  const { t } = useTranslation()
  return (
    <Banner
      icon="warning"
      title={t('post.gasTitle')}
      text={t('post.gasText', { phoneNumber: EOCS_PHONE_NUMBER })}
      action={{ label: t('post.callEocs'), onPress: () => dialPhoneNumber(EOCS_PHONE_NUMBER) }}
    />
  )
}
