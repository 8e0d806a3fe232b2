export { SubscriptionScreen as default } from '@/src/components/subscription/SubscriptionScreen'
