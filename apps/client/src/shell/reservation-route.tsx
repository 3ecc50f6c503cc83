import type { ReactElement } from 'react';
import { ReservationScreen } from '@/features/courts/reservation-screen';
import { HostSection } from '@/features/open-games/host-section';

export function ReservationRoute(): ReactElement {
  return <ReservationScreen forHost={(reservation) => <HostSection reservation={reservation} />} />;
}
