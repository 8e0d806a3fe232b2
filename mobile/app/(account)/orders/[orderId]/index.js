export { OrderDetailScreen as default } from '@/src/components/orderDetail/OrderDetailScreen'
