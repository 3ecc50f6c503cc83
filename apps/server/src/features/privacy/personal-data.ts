import { type RawBuilder, sql } from 'kysely';

/** Which of a table's rows are a member's, as SQL conditions in which `me` is their id. */
interface Treatment {
  download?: string;
  /** A row that deleting the account leaves no longer leads to a name. */
  erase?: string;
  /** Columns left out of the download. */
  omit?: string[];
}

const OWN = 'member_id = me';
const kept = (rows = OWN): Treatment => ({ download: rows });
const erased = (rows = OWN): Treatment => ({ download: rows, erase: rows });
/** Secrets, which a file on the member's disk should not hold. */
const CREDENTIAL: Treatment = { erase: OWN };

const MY_TEAMS = 'select id from league_teams where me = any(member_ids)';

/** Every table that refers to a member, directly or through another. A test fails when one is missing. */
export const PERSONAL_DATA: Record<string, Treatment> = {
  members: { ...kept('id = me'), omit: ['search_text', 'sort_name'] },
  account_links: CREDENTIAL,
  agenda_entries: kept(),
  audit_entries: kept(),
  bills: kept(),
  calendar_feeds: CREDENTIAL,
  challenge_entries: erased(),
  chat_blocks: { download: 'blocker_id = me', erase: 'me in (blocker_id, blocked_id)' },
  check_ins: kept(),
  class_blocks: erased(),
  class_registrations: kept(),
  classes: kept('instructor_id = me'),
  court_reservations: kept('id in (select target_id from agenda_entries where member_id = me)'),
  court_watches: erased(),
  daily_steps: { ...erased(), omit: ['device'] },
  deliveries: { erase: 'notification_seq in (select seq from notifications where member_id = me)' },
  draw_entries: erased(),
  exercise_records: erased(),
  goals: erased(),
  households: kept('id = (select household_id from members where id = me)'),
  league_teams: kept('me = any(member_ids)'),
  lessons: kept('registration_id in (select id from program_registrations where member_id = me)'),
  logins: { ...erased(), omit: ['password_hash'] },
  matches: kept(`home_id in (${MY_TEAMS}) or away_id in (${MY_TEAMS})`),
  member_notes: erased(),
  member_photos: erased(),
  membership_requests: erased(),
  message_reports: erased('reporter_id = me'),
  // A trainer may no longer read what a former client wrote.
  messages: { download: 'me in (member_id, sender_id)', erase: 'me in (member_id, trainer_id)' },
  notifications: erased(),
  nutrition_logs: erased(),
  open_games: { ...erased('id in (select id from court_reservations where member_id = me)'), omit: ['invited_ids'] },
  payment_methods: erased(),
  plan_templates: erased('trainer_id = me'),
  player_levels: erased(),
  preferences: erased(),
  program_registrations: kept(),
  programs: kept('trainer_id = me'),
  progress_results: erased(),
  push_devices: CREDENTIAL,
  second_factors: CREDENTIAL,
  sessions: { ...erased(), omit: ['token_hash'] },
  tracking_profiles: erased(),
  training_plans: erased(),
  transactions: { ...kept(), omit: ['failure_code'] },
  // A guardian's signature holds their name, so their dependant needs a new one.
  waiver_signatures: erased('member_id = me or (signer_id = me and not on_paper)'),
  watch_positions: erased(),
  weight_logs: erased(),
  workout_logs: erased(),
};

/** Follows `from table,` or `using`. */
export function matching(condition: string, memberId: string): RawBuilder<unknown> {
  return sql`(select ${memberId}::uuid as me) who where ${sql.raw(condition)}`;
}
