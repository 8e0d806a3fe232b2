export { NearbyScreen as default } from '@/src/components/nearby/NearbyScreen'
