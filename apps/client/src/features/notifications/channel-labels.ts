import type { Channel } from '@club/domain/notifications/topics';

export const CHANNEL_LABELS: Record<Channel, string> = { push: 'Push', email: 'E-mail', sms: 'SMS' };
