import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { getAddressSuggestionsQuery } from '@/src/api/addresses'
import limits from '@/src/config/limits.json'
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue'
import { Column } from './Layout'
import { ListRow, RowGroup } from './ListRow'
import { TextField } from './TextField'

const DEBOUNCE_MS = 150
const MIN_QUERY_LENGTH = 2
const MAX_SUGGESTION_COUNT = 5

/** The space that a scroll view should keep between this field and the keyboard. */
export const SUGGESTIONS_HEIGHT = 200

function useAddressSuggestions(text, isEnabled) {
  const query = useDebouncedValue(text.trim(), DEBOUNCE_MS)
  const isSearchable =
    isEnabled && query.length >= MIN_QUERY_LENGTH && query.length <= limits.MAX_ADDRESS_LENGTH
  const { data } = useQuery({
    ...getAddressSuggestionsQuery(query),
    enabled: isSearchable,
    placeholderData: keepPreviousData,
  })
  const addresses = isSearchable && data ? data.items.map((item) => item.address) : []
  return addresses.filter((address) => address !== query).slice(0, MAX_SUGGESTION_COUNT)
}

/** `submitAction` saves the form. The field explains its failure when the address caused it. */
export function AddressField({ value, error, submitAction, onChange, ...props }) {
  const { t } = useTranslation()
  const [isTyping, setIsTyping] = useState(false)
  const suggestions = useAddressSuggestions(value, isTyping)
  const isNotFound = isAddressError(submitAction.error)
  const notFoundText = `${t('errors.address_not_found')}\n${t(suggestions.length > 0 ? 'address.pickHint' : 'address.refineHint')}`

  function changeText(text, isTyped) {
    if (isNotFound) submitAction.reset()
    setIsTyping(isTyped)
    onChange(text)
  }

  return (
    <Column gap="sm">
      <TextField
        icon="location-outline"
        placeholder={t('address.placeholder')}
        autoCorrect={false}
        value={value}
        error={error ?? (isNotFound ? notFoundText : undefined)}
        onChange={(text) => changeText(text, true)}
        {...props}
      />
      <RowGroup>
        {suggestions.map((address) => (
          <ListRow
            key={address}
            title={address}
            chevron="arrow-up"
            // The trailing space lets the user go on with the lot number.
            onPress={() => changeText(`${address} `, false)}
          />
        ))}
      </RowGroup>
    </Column>
  )
}

export function isAddressError(error) {
  return error?.code === 'address_not_found'
}
