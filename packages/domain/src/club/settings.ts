import { z } from 'zod';
import { clockTime, line, price, wholeNumber } from '../common/schemas';

/** Every rule's number that a manager can change. */
export const clubSettings = z.object({
  postalAddress: line(200),
  releaseTime: clockTime,
  reminderMinutes: wholeNumber(0, 2880),

  checkInRepeatMinutes: wholeNumber(0, 720),

  classDaysAhead: wholeNumber(0, 60),
  classLateCancelHours: wholeNumber(0, 72),
  rosterCheckInMinutes: wholeNumber(0, 480),
  noShowLimit: wholeNumber(1, 50),
  noShowWindowDays: wholeNumber(1, 365),
  noShowBlockDays: wholeNumber(0, 90),

  courtDaysAhead: wholeNumber(0, 60),
  courtReservationLimit: wholeNumber(1, 50),
  courtGuestLimit: wholeNumber(0, 7),
  courtLengths: z.array(wholeNumber(30, 240).multipleOf(30, 'Use whole half hours')).min(1, 'Choose a length').max(8),
  courtLateCancelHours: wholeNumber(0, 168),
  courtLateFeeCents: price,
  courtFeeGraceMinutes: wholeNumber(0, 240),

  drawOn: z.boolean(),
  primeFrom: clockTime,
  primeUntil: clockTime,
  primeWeekdays: z.array(wholeNumber(1, 7)).max(7),
  staffSecondFactor: z.boolean(),
  testPayments: z.boolean(),
  duesFirstRetryDays: wholeNumber(1, 28),
  duesSecondRetryDays: wholeNumber(1, 28),
  lessonCancelHours: wholeNumber(0, 168),
  challengeJoinDay: wholeNumber(1, 31),
  challengeGraceDays: wholeNumber(0, 14),
  challengeWorkoutsPerDay: wholeNumber(1, 20),
  challengeMinutesPerDay: wholeNumber(1, 1440),
});
export type ClubSettings = z.infer<typeof clubSettings>;

export const DEFAULT_SETTINGS: ClubSettings = {
  postalAddress: '',
  releaseTime: '00:00',
  reminderMinutes: 180,

  checkInRepeatMinutes: 30,

  classDaysAhead: 7,
  classLateCancelHours: 2,
  rosterCheckInMinutes: 90,
  noShowLimit: 3,
  noShowWindowDays: 30,
  noShowBlockDays: 7,

  courtDaysAhead: 3,
  courtReservationLimit: 2,
  courtGuestLimit: 3,
  courtLengths: [60, 90],
  courtLateCancelHours: 12,
  courtLateFeeCents: 0,
  courtFeeGraceMinutes: 10,

  drawOn: false,
  primeFrom: '17:00',
  primeUntil: '21:00',
  primeWeekdays: [1, 2, 3, 4, 5],
  staffSecondFactor: false,
  testPayments: false,
  duesFirstRetryDays: 3,
  duesSecondRetryDays: 7,
  lessonCancelHours: 12,
  challengeJoinDay: 20,
  challengeGraceDays: 2,
  challengeWorkoutsPerDay: 2,
  challengeMinutesPerDay: 240,
};
