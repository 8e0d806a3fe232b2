export { LegalScreen as default } from '@/src/components/settings/LegalScreen'
