export interface CalendarEvent {
  id: string;
  title: string;
  location: string;
  startsAt: string;
  endsAt: string;
}
