export { OwnProfileScreen as default } from '@/src/components/operator/OwnProfileScreen'
