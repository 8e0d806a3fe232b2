export { UserProfileScreen as default } from '@/src/components/profiles/UserProfileScreen'
