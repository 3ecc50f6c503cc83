import { calendarTitle } from '@club/domain/bookings/calendar-title';
import { type BookingState, bookingLink } from '@club/domain/bookings/kinds';
import { formatWeekday, formatWhen } from '@club/domain/format/time';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Badge, type BadgeProps } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { radius, useColors } from '@/ui/theme';

export const BOOKING_BADGES: Record<BookingState, BadgeProps> = {
  booked: { label: 'Booked', tone: 'brand' },
  waitlisted: { label: 'Waitlisted', tone: 'warning' },
  cancelled: { label: 'Cancelled', tone: 'muted' },
  attended: { label: 'Attended', tone: 'brand' },
  no_show: { label: 'No-show', tone: 'danger' },
};

export function BookingRow({
  booking,
  action,
  href,
}: {
  booking: Schemas['Booking'];
  action?: ReactNode;
  href?: string;
}): ReactElement {
  const { id, kind, state, title, place, startsAt } = booking;
  const colors = useColors();
  const leaf = (
    <View
      aria-hidden
      style={{
        minWidth: 48,
        paddingVertical: 4,
        alignItems: 'center',
        borderRadius: radius.control,
        backgroundColor: state === 'booked' ? colors.brandSoft : colors.sunken,
      }}
    >
      <Text kind="caption" tone="muted">
        {formatWeekday(startsAt)}
      </Text>
      <Text kind="strong" digits>
        {Number(startsAt.slice(8, 10))}
      </Text>
    </View>
  );
  const detail = `${formatWhen(startsAt, useToday())} · ${place}`;
  // Beside a button there is no room for a badge.
  const badge = state !== 'booked' && !action && <Badge {...BOOKING_BADGES[state]} />;
  return (
    <ListRow
      title={action ? calendarTitle(booking) : title}
      detail={detail}
      leading={leaf}
      trailing={badge}
      action={action}
      href={href ?? bookingLink(kind, id)}
    />
  );
}
