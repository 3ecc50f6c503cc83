import { randomUUID } from 'node:crypto';
import { ANYONE, FAMILY_AND_STAFF, MANAGER, SIGNED_IN, STAFF } from './access-people';
import { forOwner, signedUrl } from './access-things';
import { must, PASSWORD } from './club';
import { codeAt } from './second-factor';
import { TOMORROW } from './steps';
import { itemsAt, TODAY } from './training';

const RANGE = `from=${TODAY}&to=${TODAY}`;
const FREEZE = { kind: 'freeze', effectiveOn: TOMORROW };
const WAIVER = '/api/documents/waiver';

async function housed({ club, owner, manager }) {
  await must(manager.post(`/api/members/${owner.id}/household`, { memberId: (await club.person()).id }));
  return owner;
}

export const OFFICE_ROWS = {
  'GET /api/household': [FAMILY_AND_STAFF, null, forOwner],
  'POST /api/members/{id}/household': [
    STAFF,
    'member',
    async ({ club }) => ({ body: { memberId: (await club.person()).id } }),
  ],
  'PUT /api/members/{id}/household': [STAFF, housed, { place: 'payer' }],
  'DELETE /api/members/{id}/household': [STAFF, housed],
  'PATCH /api/me': [SIGNED_IN, null, { phone: '' }],
  'PUT /api/me/password': [SIGNED_IN, null, { current: PASSWORD, password: PASSWORD }],
  'PUT /api/me/email': [SIGNED_IN, null, () => ({ body: { current: PASSWORD, email: `${randomUUID()}@example.com` } })],
  'GET /api/me/sessions': [SIGNED_IN],
  'GET /api/me/second-factor': [SIGNED_IN],
  'POST /api/me/second-factor': [SIGNED_IN, null, { current: PASSWORD }],
  'PUT /api/me/second-factor': [
    SIGNED_IN,
    null,
    async ({ club, caller }) => ({
      body: { code: codeAt(club, (await caller.post('/api/me/second-factor', { current: PASSWORD })).body.secret) },
    }),
  ],
  'POST /api/me/second-factor/removal': [SIGNED_IN, null, { current: PASSWORD }],
  'DELETE /api/members/{id}/sessions': [MANAGER, 'member'],
  'DELETE /api/me/sessions/{id}': [['owner'], async ({ owner }) => (await itemsAt(owner, '/api/me/sessions'))[0]],
  'GET /api/plans': [STAFF],
  'GET /api/audit': [MANAGER],
  'GET /api/members/{id}/notes': [STAFF, 'member'],
  'POST /api/members/{id}/notes': [STAFF, 'member', { body: 'Note' }],
  'DELETE /api/notes/{id}': [
    STAFF,
    ({ manager, owner }) => must(manager.post(`/api/members/${owner.id}/notes`, { body: 'Note' })),
  ],
  'GET /api/membership': [FAMILY_AND_STAFF, null, forOwner],
  'PUT /api/membership/request': [FAMILY_AND_STAFF, null, (cast) => ({ ...forOwner(cast), body: FREEZE })],
  'DELETE /api/membership/request': [FAMILY_AND_STAFF, null, forOwner],
  'GET /api/membership-requests': [STAFF],
  'PUT /api/membership-requests/{id}': [
    STAFF,
    ({ owner }) => must(owner.put('/api/membership/request', FREEZE)),
    { confirm: true },
  ],
  'GET /api/documents/{kind}': [ANYONE, null, () => ({ url: WAIVER })],
  'PUT /api/documents/{kind}': [MANAGER, null, () => ({ url: WAIVER, body: { body: 'Text' } })],
  'GET /api/waivers': [FAMILY_AND_STAFF, null, forOwner],
  'POST /api/waivers': [
    FAMILY_AND_STAFF,
    null,
    ({ manager, owner }) =>
      must(manager.put(WAIVER, { body: 'Text' })).then(() => ({ body: { version: 1, name: 'A', memberId: owner.id } })),
  ],
  'GET /api/me/data': [SIGNED_IN],
  'GET /api/me/data.json': [SIGNED_IN, null, (cast) => signedUrl(cast, '/api/me/data.json')],
  'POST /api/me/deletion': [
    SIGNED_IN,
    null,
    ({ club }) => club.person('manager').then(() => ({ body: { current: PASSWORD } })),
  ],
  'DELETE /api/members/{id}': [MANAGER, 'member'],
  'GET /api/dashboard': [MANAGER],
  'GET /api/reports/{name}': [MANAGER, null, () => ({ url: `/api/reports/owed?${RANGE}` })],
  'GET /api/reports/{name}/export.csv': [
    MANAGER,
    null,
    async (cast) => ({ ...(await signedUrl(cast, '/api/reports/members/export.csv')), query: `&${RANGE}` }),
  ],
};
