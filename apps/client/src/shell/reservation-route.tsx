import type { ReactElement } from 'react';
import { ReservationScreen } from '@/features/courts/reservation-screen';
import { HostSection } from '@/features/open-games/host-section';
import { useOpenGames } from '@/features/open-games/open-games';

export function ReservationRoute(): ReactElement {
  // Asked for beside the reservation, not after it.
  useOpenGames();
  return <ReservationScreen forHost={(reservation) => <HostSection reservation={reservation} />} />;
}
