export { MachineStepScreen as default } from '@/src/components/posting/MachineStepScreen'
