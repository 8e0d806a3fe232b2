export { ScheduleStepScreen as default } from '@/src/components/posting/ScheduleStepScreen'
