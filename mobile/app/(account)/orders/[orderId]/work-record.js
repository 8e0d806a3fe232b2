export { WorkRecordScreen as default } from '@/src/components/workRecords/WorkRecordScreen'
