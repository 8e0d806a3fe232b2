import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Card } from '@/src/components/common/Card'
import { StackHeader } from '@/src/components/common/Header'
import { Screen, ScrollBody } from '@/src/components/common/Screen'
import { Heading, Text } from '@/src/components/common/Text'
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen'

const DOCUMENT_NAMES = ['terms', 'privacy', 'credits']

export function LegalScreen() {
  const { t } = useTranslation()
  const { name } = useLocalSearchParams()
  if (!DOCUMENT_NAMES.includes(name)) return <NotFoundScreen />

  return (
    <Screen header={<StackHeader title={t(`legal.${name}.title`)} />}>
      <ScrollBody>
        {Object.values(t(`legal.${name}.sections`, { returnObjects: true })).map((section) => (
          <Card key={section.title}>
            <Heading>{section.title}</Heading>
            <Text selectable>{section.text}</Text>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  )
}
