export { ChatRoomScreen as default } from '@/src/components/chat/ChatRoomScreen'
