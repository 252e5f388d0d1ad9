export { SellerChatsScreen as default } from '@/features/chat/chats-screen'
