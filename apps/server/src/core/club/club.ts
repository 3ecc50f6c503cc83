import type { ClubSettings } from '@club/domain/club/settings';

export interface Club {
  name: string;
  timeZone: string;
  settings: ClubSettings;
  demo: boolean;
  setUpAt: Date | null;
  secret: string;
  revision: string;
}
