import { forMember, ok, pageOf } from '@club/domain/common/schemas';
import {
  documentInput,
  documentParams,
  documentView,
  signatureInput,
  waiverStanding,
} from '@club/domain/documents/schemas';
import { sql } from 'kysely';
import type { Ctx } from '../../core/context';
import { wholeList } from '../../core/database/page';
import type { Demo } from '../../core/demo';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { loadDocument, publishDocument } from './documents';
import { listWaivers, signWaiver } from './waivers';

function routes(api: Api): void {
  api.get(
    '/api/documents/:kind',
    { summary: 'The privacy policy, terms or waiver', access: 'public', params: documentParams, reply: documentView },
    (ctx, { params }) => loadDocument(ctx, params.kind),
  );
  api.put(
    '/api/documents/:kind',
    { summary: 'Publish a new version', access: 'manager', params: documentParams, body: documentInput, reply: ok },
    (call, { params, body }) => publishDocument(call, params.kind, body.body),
  );
  api.get(
    '/api/waivers',
    {
      summary: 'Who has signed the current waiver',
      access: 'signed-in',
      query: forMember,
      reply: pageOf(waiverStanding),
    },
    async (call, { query }) => wholeList(await listWaivers(call, query.memberId)),
  );
  api.post(
    '/api/waivers',
    { summary: 'Sign the waiver', access: 'signed-in', body: signatureInput, reply: ok },
    (call, { body }) => signWaiver(call, body),
  );
}

/** Nearly everyone has signed. The demo member's junior has not. */
async function addDemoWaiver(ctx: Ctx, { memberIds, people, trainerIds }: Demo): Promise<void> {
  await publishDocument(
    ctx,
    'waiver',
    'This is an invented waiver for the demo.\n\nI take part in sport at the club at my own risk. I am well enough to exercise, and I will tell my coach if that changes.',
  );
  const ids = [...Object.values(people).map(({ id }) => id), ...trainerIds, ...memberIds.slice(0, -5)];
  await sql`insert into waiver_signatures select id, 1, id, first_name || ' ' || last_name, ${ctx.now} from members where id = any(${ids})`.execute(
    ctx.db,
  );
}

export const documentsFeature: Feature = { name: 'documents', routes, fillDemo: addDemoWaiver };
