export { NewEquipmentScreen as default } from '@/src/components/operator/EquipmentScreen'
