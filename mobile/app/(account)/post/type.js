export { TypeStepScreen as default } from '@/src/components/posting/TypeStepScreen'
