import { useUnreadMessages } from '@/features/coaching/queries';
import { useUnreadCount } from '@/features/notifications/use-push';

/** What waits behind each destination, by its address. */
export function useUnreadByDestination(): Record<string, number> {
  const { fromTrainer, fromClients } = useUnreadMessages();
  return { '/inbox': useUnreadCount(), '/trainer': fromTrainer, '/clients': fromClients };
}
