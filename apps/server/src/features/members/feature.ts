import { idParams, ok, pageOf } from '@club/domain/common/schemas';
import {
  memberSearch,
  memberSummary,
  memberView,
  newMember,
  ownDetails,
  teamMember,
} from '@club/domain/members/schemas';
import { z } from 'zod';
import { actingFor } from '../../core/auth/acting-for';
import { wholeList } from '../../core/database/page';
import { transaction } from '../../core/database/transaction';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { readUpload } from '../../core/http/upload';
import { listTeam, loadMember, searchMembers } from './directory';
import { LARGEST_PHOTO_MB, loadPhoto, savePhoto } from './photos';
import { createMember, editOwnDetails } from './save-member';

function routes(api: Api): void {
  api.get('/api/me', { summary: 'Who is signed in', access: 'signed-in', reply: memberView }, (call) =>
    loadMember(call, call.actor.id),
  );
  api.patch(
    '/api/me',
    { summary: 'Change my own details', access: 'signed-in', body: ownDetails.partial(), reply: ok },
    (call, { body }) => editOwnDetails(call, body),
  );
  api.get('/api/team', { summary: 'Trainers and staff', access: 'staff', reply: pageOf(teamMember) }, async (call) =>
    wholeList(await listTeam(call)),
  );
  api.get(
    '/api/members',
    { summary: 'Search the directory', access: 'staff', query: memberSearch, reply: pageOf(memberSummary) },
    (call, { query }) => searchMembers(call, query),
  );
  api.get(
    '/api/members/:id',
    { summary: 'One member', access: 'staff', params: idParams, reply: memberView },
    (call, { params }) => loadMember(call, params.id),
  );
  api.post(
    '/api/members',
    { summary: 'Add a member', access: 'staff', body: newMember, reply: memberView },
    (call, { body }) => transaction(call, async (tx) => loadMember(tx, await createMember(tx, body))),
  );

  api.put(
    '/api/members/:id/photo',
    { summary: 'Set the photo; the body is a JPEG or PNG file', access: 'signed-in', params: idParams, reply: ok },
    async (call, { params, request }) =>
      savePhoto(call, actingFor(call, params.id), await readUpload(request, LARGEST_PHOTO_MB)),
  );
  api.delete(
    '/api/members/:id/photo',
    { summary: 'Remove the photo', access: 'signed-in', params: idParams, reply: ok },
    async (call, { params }) => savePhoto(call, actingFor(call, params.id), null),
  );
  api.get(
    '/api/members/:id/photos/:version',
    { summary: 'The image at a `photoUrl`', access: 'signed-url', params: idParams.extend({ version: z.string() }) },
    async (call, { params, reply }) => {
      const { contentType, image } = await loadPhoto(call, params.id);
      return reply.type(contentType).header('cache-control', 'private, max-age=3600').send(image);
    },
  );
}

export const membersFeature: Feature = { name: 'members', routes };
