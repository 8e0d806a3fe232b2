export { EditEquipmentScreen as default } from '@/src/components/operator/EquipmentScreen'
