export const STAR_VALUES = [1, 2, 3, 4, 5]

export const RATING_TAGS = [
  'on_time',
  'skilled',
  'clean_site',
  'polite',
  'clear_instructions',
  'paid_promptly',
  'late',
  'rude',
]
export const NEGATIVE_RATING_TAGS = ['late', 'rude']
