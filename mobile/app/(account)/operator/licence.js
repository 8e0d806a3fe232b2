export { LicenceScreen as default } from '@/src/components/operator/LicenceScreen'
