import { useTranslation } from 'react-i18next'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import { Card } from '@/src/components/common/Card'
import { Column } from '@/src/components/common/Layout'
import { Heading, MutedText } from '@/src/components/common/Text'
import { colors } from '@/src/config/theme'

/** A licence with its resident registration number covered by a strip of paper. */
export function LicenceExample() {
  const { t } = useTranslation()
  return (
    <Card>
      <Column gap="sm" isCentered>
        <Svg viewBox="0 0 200 126" width={200} height={126} aria-hidden>
          <Rect
            x="1"
            y="1"
            width="198"
            height="124"
            rx="10"
            fill={colors.background}
            stroke={colors.inputBorder}
          />
          <Rect x="50" y="14" width="100" height="9" rx="4" fill={colors.steel} />
          <Rect x="16" y="38" width="52" height="68" rx="6" fill={colors.glass} />
          <Circle cx="42" cy="64" r="12" fill={colors.steel} />
          <Path d="M22 106a20 22 0 0 1 40 0z" fill={colors.steel} />
          <G fill={colors.inputBorder}>
            <Rect x="82" y="40" width="56" height="8" rx="4" />
            <Rect x="82" y="84" width="96" height="8" rx="4" />
            <Rect x="82" y="98" width="70" height="8" rx="4" />
          </G>
          <Rect x="78" y="56" width="110" height="20" rx="3" fill={colors.accent} />
        </Svg>
        <Heading variant="strong" isCentered>
          {t('licence.coverTitle')}
        </Heading>
        <MutedText isCentered>{t('licence.coverText')}</MutedText>
      </Column>
    </Card>
  )
}
