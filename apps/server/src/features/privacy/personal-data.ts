import { type RawBuilder, sql } from 'kysely';

interface Treatment {
  /** The columns that make a row this member's. */
  by?: string[];
  /** Whether deleting the account deletes the row. A row that stays no longer leads to a name. */
  erase: boolean;
  /** Columns left out of the download, or all of a table that holds only credentials. */
  omit?: string[] | 'all';
}

const ERASED: Treatment = { erase: true };
const KEPT: Treatment = { erase: false };
const CREDENTIAL: Treatment = { erase: true, omit: 'all' };

/** Every table that refers to a member. A test fails when one is missing. */
export const PERSONAL_DATA: Record<string, Treatment> = {
  account_links: CREDENTIAL,
  agenda_entries: KEPT,
  audit_entries: KEPT,
  bills: KEPT,
  calendar_feeds: CREDENTIAL,
  challenge_entries: ERASED,
  chat_blocks: { erase: true, by: ['blocker_id'] },
  check_ins: KEPT,
  class_blocks: ERASED,
  class_registrations: KEPT,
  classes: { erase: false, by: ['instructor_id'] },
  court_reservations: KEPT,
  court_watches: ERASED,
  draw_entries: ERASED,
  daily_steps: { erase: true, omit: ['device'] },
  exercise_records: ERASED,
  goals: ERASED,
  households: { erase: false, by: ['payer_id'] },
  logins: { erase: true, omit: ['password_hash'] },
  member_notes: ERASED,
  member_photos: ERASED,
  membership_requests: ERASED,
  message_reports: { erase: true, by: ['reporter_id'] },
  messages: { erase: true, by: ['member_id'] },
  notifications: ERASED,
  nutrition_logs: ERASED,
  payment_methods: ERASED,
  plan_templates: { erase: true, by: ['trainer_id'] },
  player_levels: ERASED,
  preferences: ERASED,
  program_registrations: KEPT,
  programs: { erase: false, by: ['trainer_id'] },
  progress_results: ERASED,
  push_devices: CREDENTIAL,
  second_factors: CREDENTIAL,
  sessions: { erase: true, omit: ['token_hash'] },
  tracking_profiles: ERASED,
  training_plans: ERASED,
  transactions: { erase: false, omit: ['failure_code'] },
  waiver_signatures: ERASED,
  watch_positions: ERASED,
  weight_logs: ERASED,
  workout_logs: ERASED,
  members: { erase: false, by: ['id'], omit: ['search_text', 'sort_name'] },
};

export function rowsOf(table: string, memberId: string): RawBuilder<unknown> {
  const columns = PERSONAL_DATA[table]?.by ?? ['member_id'];
  return sql`${sql.table(table)} t where ${memberId}::uuid in (${sql.join(columns.map(sql.ref))})`;
}
