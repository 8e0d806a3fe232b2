export const LICENCE_TONES = {
  none: 'neutral',
  pending: 'warning',
  verified: 'success',
  rejected: 'danger',
}
