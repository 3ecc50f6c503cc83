export { ChatScreen as default } from '@/features/coaching/chat-screen';
