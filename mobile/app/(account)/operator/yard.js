export { YardScreen as default } from '@/src/components/operator/YardScreen'
