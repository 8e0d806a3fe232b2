export { BlockedUsersScreen as default } from '@/src/components/blocks/BlockedUsersScreen'
