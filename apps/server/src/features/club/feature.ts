import { sessionView } from '@club/domain/accounts/schemas';
import { checklistView, clubChanges, clubView, setUpInput } from '@club/domain/club/schemas';
import { ok, pageOf } from '@club/domain/common/schemas';
import { z } from 'zod';
import { wholeList } from '../../core/database/page';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { handOverSession } from '../accounts/public';
import { setUpClub } from './set-up';
import { changeClub, describeClub, loadChecklist } from './settings';

function routes(api: Api): void {
  api.get('/api/club', { summary: 'The club’s name, time and rules', access: 'public', reply: clubView }, async (ctx) =>
    describeClub(ctx),
  );
  api.post(
    '/api/club',
    {
      summary: 'Set the club up with the link printed at first start',
      access: 'public',
      body: setUpInput,
      reply: sessionView,
    },
    async (ctx, { body, reply }) => handOverSession(ctx, reply, await setUpClub(ctx, body)),
  );
  api.patch(
    '/api/club',
    { summary: 'Change the club’s name, time zone or rules', access: 'manager', body: clubChanges, reply: ok },
    (call, { body }) => changeClub(call, body),
  );
  api.get(
    '/api/club/checklist',
    { summary: 'What a new club still lacks', access: 'manager', reply: checklistView },
    loadChecklist,
  );
  api.get(
    '/api/time-zones',
    { summary: 'The time zones that a club can choose', access: 'public', reply: pageOf(z.string()) },
    async () => wholeList([...Intl.supportedValuesOf('timeZone'), 'UTC']),
  );
}

export const clubFeature: Feature = { name: 'club', routes };
