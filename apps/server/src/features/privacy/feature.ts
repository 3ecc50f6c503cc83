import { passwordProof } from '@club/domain/accounts/schemas';
import { idParams, ok } from '@club/domain/common/schemas';
import { z } from 'zod';
import { mediaUrl } from '../../core/auth/media-url';
import { clearSessionCookie } from '../../core/auth/session-cookie';
import type { Feature } from '../../core/feature';
import { asDownload } from '../../core/files/csv';
import type { Api } from '../../core/http/api';
import { provePassword } from '../accounts/public';
import { downloadData } from './download';
import { eraseMember } from './erase';

const DOWNLOAD_PATH = '/api/me/data.json';

function routes(api: Api): void {
  api.get(
    '/api/me/data',
    { summary: 'Where to download my data', access: 'signed-in', reply: z.object({ url: z.string() }) },
    async (call) => ({ url: mediaUrl(call, DOWNLOAD_PATH) }),
  );
  api.get(
    DOWNLOAD_PATH,
    { summary: 'Everything that the club holds about me', access: 'signed-url' },
    async (call, { reply }) => {
      const json = await downloadData(call);
      return asDownload(reply, 'my-data.json', 'application/json').send(json);
    },
  );
  api.post(
    '/api/me/deletion',
    { summary: 'Delete my account', access: 'signed-in', body: passwordProof, reply: ok },
    async (call, { body, reply }) => {
      await provePassword(call, body.current);
      await eraseMember(call, call.actor.id);
      clearSessionCookie(call.app.config, reply);
    },
  );
  api.delete(
    '/api/members/:id',
    { summary: 'Delete a member’s account at their request', access: 'manager', params: idParams, reply: ok },
    (call, { params }) => eraseMember(call, params.id),
  );
}

/** This stands above every other feature, because it reaches into all of their tables. */
export const privacyFeature: Feature = { name: 'privacy', routes };
