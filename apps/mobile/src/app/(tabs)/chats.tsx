export { CustomerChatsScreen as default } from '@/features/chat/chats-screen'
