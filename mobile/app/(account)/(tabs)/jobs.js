export { JobsScreen as default } from '@/src/components/jobs/JobsScreen'
