export { RateScreen as default } from '@/src/components/ratings/RateScreen'
