import { OptionCard } from '@/src/components/common/Card'
import { MachineThumbnail } from '@/src/components/common/Excavator'
import { Column } from '@/src/components/common/Layout'
import { MutedText, Text } from '@/src/components/common/Text'
import { BUCKET_CLASSES } from '@/src/constants/machines'
import { formatBucketClass } from '@/src/utils/formatOrders'

export function BucketClassOptions({ value, onChange }) {
  return (
    <Column gap="sm" role="radiogroup">
      {BUCKET_CLASSES.map((bucketClass) => (
        <OptionCard
          key={bucketClass}
          isSelected={bucketClass === value}
          onPress={() => onChange(bucketClass)}
          leading={<MachineThumbnail bucketClass={bucketClass} width={56} hasBackground={false} />}
        >
          <Text variant="strong">{formatBucketClass(bucketClass)}</Text>
          <MutedText>{formatBucketClass(bucketClass, 'uses')}</MutedText>
        </OptionCard>
      ))}
    </Column>
  )
}
