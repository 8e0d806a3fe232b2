export const BUCKET_CLASSES = ['0.1', '0.3', '0.6', '1.0', 'breaker']
export const UNDERCARRIAGES = ['wheeled', 'tracked']
export const ATTACHMENTS = ['breaker', 'grapple', 'narrow_bucket', 'sieve_bucket']

/** The translation key of each class. The class itself contains i18next's key separator. */
export const BUCKET_CLASS_KEYS = {
  0.1: 'mini',
  0.3: 'small',
  0.6: 'medium',
  '1.0': 'large',
  breaker: 'breaker',
}
