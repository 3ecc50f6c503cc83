import { forMember, ok, pageOf } from '@club/domain/common/schemas';
import {
  documentInput,
  documentParams,
  documentQuery,
  documentView,
  signatureInput,
  waiverStanding,
} from '@club/domain/documents/schemas';
import { wholeList } from '../../core/database/page';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { addDemoWaiver } from './demo';
import { loadDocument, publishDocument } from './documents';
import { listWaivers, signWaiver } from './waivers';

function routes(api: Api): void {
  api.get(
    '/api/documents/:kind',
    {
      summary: 'The privacy policy, terms or waiver',
      access: 'public',
      params: documentParams,
      query: documentQuery,
      reply: documentView,
    },
    (ctx, { params, query }) => loadDocument(ctx, params.kind, query.version),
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

export const documentsFeature: Feature = { name: 'documents', routes, fillDemo: addDemoWaiver };
