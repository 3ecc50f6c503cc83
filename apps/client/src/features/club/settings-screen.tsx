import { clubChanges } from '@club/domain/club/schemas';
import type { ClubSettings } from '@club/domain/club/settings';
import { formatDuration } from '@club/domain/format/time';
import type { ReactElement } from 'react';
import { http } from '@/core/api/client';
import { useSignedIn } from '@/core/signed-in';
import { MultiSelectField, ToggleField } from '@/ui/form/choice-fields';
import { Pair } from '@/ui/form/field';
import { Form } from '@/ui/form/form';
import { MoneyField, NumberField, TextField } from '@/ui/form/text-fields';
import { TimeField } from '@/ui/form/time-fields';
import { WEEKDAY_CHOICES } from '@/ui/form/weekly-field';
import { Card, Section } from '@/ui/layout';
import { toast } from '@/ui/overlay-store';
import { Screen } from '@/ui/screen';
import { TimeZoneField } from './time-zone-field';

const LENGTHS = [30, 60, 90, 120, 150, 180].map((value) => ({ value, label: formatDuration(value) }));

function Limit({ name, label, hint }: { name: keyof ClubSettings; label: string; hint?: string }): ReactElement {
  return <NumberField name={`settings.${name}`} label={label} hint={hint} />;
}

export function SettingsScreen(): ReactElement {
  const { name, timeZone, settings } = useSignedIn().club;
  return (
    <Screen title="Settings" back="/manage" inSidebar>
      <Form
        schema={clubChanges}
        initial={{ name, timeZone, settings }}
        submit="Save settings"
        onSubmit={(body) => http.PATCH('/api/club', { body }).then(() => toast('Settings saved'))}
      >
        <Section title="Club">
          <Card gap={16}>
            <TextField name="name" label="Club name" />
            <TextField name="settings.postalAddress" label="Postal address" hint="Promotional e-mail must give it." />
            <TimeZoneField />
            <TimeField name="settings.releaseTime" label="Release time" hint="When each new day opens for booking." />
            <Limit name="reminderMinutes" label="Reminder, in minutes before a booking" hint="0 sends no reminders." />
            <ToggleField
              name="settings.staffSecondFactor"
              label="Require two-step sign-in for staff"
              hint="Until they turn it on, they can do only what a member can."
            />
            <Limit name="checkInRepeatMinutes" label="Minutes before another check-in counts" />
          </Card>
        </Section>
        <Section title="Classes">
          <Card gap={16}>
            <Limit name="classDaysAhead" label="Days ahead that classes open" />
            <Limit name="classLateCancelHours" label="Hours before a class when cancelling is late" />
            <Limit name="rosterCheckInMinutes" label="Minutes before a class when a check-in ticks the roster" />
            <Limit name="noShowLimit" label="No-shows that pause booking" />
            <Pair>
              <Limit name="noShowWindowDays" label="Within days" />
              <Limit name="noShowBlockDays" label="Pause for days" />
            </Pair>
          </Card>
        </Section>
        <Section title="Courts">
          <Card gap={16}>
            <Limit name="courtDaysAhead" label="Days ahead that courts open" />
            <Limit name="courtReservationLimit" label="Upcoming reservations per member" />
            <Limit name="courtGuestLimit" label="Guests per reservation" />
            <Limit name="courtLateCancelHours" label="Hours before a game when cancelling is late" />
            <MultiSelectField name="settings.courtLengths" label="Lengths" choices={LENGTHS} />
            <MoneyField name="settings.courtLateFeeCents" label="Late cancellation fee" />
            <Limit name="courtFeeGraceMinutes" label="Minutes after booking with no fee" />
          </Card>
        </Section>
        <Section title="Prime-time draw">
          <Card gap={16}>
            <ToggleField
              name="settings.drawOn"
              label="Draw prime time"
              hint="Members enter wishes before a day is released, and a draw gives out the courts before anyone can book them."
            />
            <MultiSelectField name="settings.primeWeekdays" label="On" choices={WEEKDAY_CHOICES} />
            <Pair>
              <TimeField name="settings.primeFrom" label="Starts from" />
              <TimeField name="settings.primeUntil" label="Until" closing />
            </Pair>
          </Card>
        </Section>
        <Section title="Challenges">
          <Card gap={16}>
            <Limit name="challengeJoinDay" label="Last day of the month for joining" />
            <Limit name="challengeGraceDays" label="Days for trackers to sync before winners are confirmed" />
            <Pair>
              <Limit name="challengeWorkoutsPerDay" label="Workouts a day" />
              <Limit name="challengeMinutesPerDay" label="Minutes a day" />
            </Pair>
          </Card>
        </Section>
        <Section title="Money">
          <Card gap={16}>
            <ToggleField
              name="settings.testPayments"
              label="Test payments"
              hint="For trying the app without Stripe. Members can then settle bills with test cards, and no money moves."
            />
            <Pair>
              <Limit name="duesFirstRetryDays" label="Retry after days" />
              <Limit name="duesSecondRetryDays" label="And after days" />
            </Pair>
            <Limit name="lessonCancelHours" label="Hours before a lesson when cancelling uses it" />
          </Card>
        </Section>
      </Form>
    </Screen>
  );
}
