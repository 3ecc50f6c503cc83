import { expect, test } from 'vitest';
import { must, openClub, PASSWORD } from '../../../test/club';
import { withClient } from '../../core/database/engine';
import { prepareDemo } from '../../demo-club';
import { PERSONAL_DATA } from './personal-data';

// A list of ids can have no foreign key, so any list counts unless it is known to be of something else. Classes and
// programs name a coach but are the club's own, so referring to one is not referring to a member.
const REFERRING = `
  with recursive referring as (
    select oid from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r' and (
      relname = 'members' or exists (select from pg_attribute where attrelid = pg_class.oid and not attisdropped
        and (attname ~ '(member|trainer)_id$' or (atttypid = 'uuid[]'::regtype and attname <> 'court_ids'))))
    union
    select conrelid from pg_constraint join referring on confrelid = referring.oid
    where confrelid::regclass::text not in ('classes', 'programs')
  ) select oid::regclass::text as name from referring order by 1`;

const isTreated = (table) => Boolean(PERSONAL_DATA[table]?.download ?? PERSONAL_DATA[table]?.erase);

test.each([
  ['today’s tables', '', []],
  ['a new foreign key', 'create table added (owner uuid references members)', ['added']],
  ['a new list of ids', 'create table added (players uuid[])', ['added']],
  ['a new id with no foreign key', 'create table added (member_id uuid)', ['added']],
  ['a new table behind another', 'create table added (workout uuid references workout_logs)', ['added']],
])('tables that refer to members but are neither downloaded nor erased are found: %s', async (_name, change, found) => {
  await withClient((await openClub()).app.engine, async (client) => {
    await client.query(`begin; ${change}`);
    const { rows } = await client.query(REFERRING).finally(() => client.query('rollback'));
    expect(
      rows.map(({ name }) => name).filter((name) => !isTreated(name)),
      'Add them to PERSONAL_DATA',
    ).toEqual(found);
  });
});

test('in the demo club, a member and a trainer download their data, and leave no name behind them', async () => {
  const club = await openClub({ setUp: false });
  await prepareDemo(club.app, 60, PASSWORD);
  const tables = (await club.rows(`select tablename from pg_tables where schemaname = 'public'`)).map(
    (row) => row.tablename,
  );
  const rowsWith = (text) =>
    club.rows(
      tables
        .map((table) => `select '${table}' as table, t::text as row from ${table} t where t::text ~* '${text}'`)
        .join(' union all '),
    );
  for (const email of ['member@demo.example', 'trainer@demo.example']) {
    const caller = club.as(await must(club.anonymous.post('/api/sessions', { email, password: PASSWORD })));
    const { id, firstName } = await must(caller.get('/api/me'));
    expect((await rowsWith(id)).filter(({ table }) => !isTreated(table))).toEqual([]);
    const download = await must(caller.get((await must(caller.get('/api/me/data'))).url));
    expect([download.members[0].id, JSON.stringify(download)]).toEqual([
      id,
      expect.not.stringMatching(/argon2|_hash|"secret"/),
    ]);

    await must(caller.post('/api/me/deletion', { current: PASSWORD }));
    expect(await rowsWith(`${firstName}|${email}`)).toEqual([]);
  }
});
