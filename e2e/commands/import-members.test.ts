import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { clubPortal, temporaryFolder } from '../support/command';

const sample = (name) => `apps/server/test/fixtures/${name}`;

test('the command imports into a new folder, after a dry run that changes nothing, and a second run finds it done', async () => {
  const data = temporaryFolder();
  const run = (file, ...flags) =>
    clubPortal(['import', 'members', sample(file), '--data', data, '--json', ...flags]).ended;
  const report = async (...args) => JSON.parse((await run(...args)).stdout);
  const members = JSON.parse(readFileSync(sample('members.expected.json'), 'utf8'));
  for (const flags of [['--dry-run'], []])
    expect(await report('members-windows.csv', ...flags)).toEqual({
      created: 5,
      updated: 0,
      unchanged: 0,
      rejected: [],
      members,
    });
  expect(await report('members-clean.csv')).toMatchObject({ created: 0, updated: 0, unchanged: 5 });

  expect(await run('members-ambiguous-dates.csv')).toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('“Joined”'),
  });
  const chosen = await report(
    'members-ambiguous-dates.csv',
    '--dates',
    'day-first',
    '--status',
    'Active=frozen',
    '--column',
    'Last name=',
  );
  expect(chosen.members[0]).toMatchObject({ joinedOn: '2022-04-03', status: 'frozen', lastName: '' });
  expect(await run('no-such-file.csv')).toMatchObject({ code: 1, stderr: expect.stringContaining('no such file') });
});
