import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { type Env, readSettings } from '../config';

const settings = z
  .object({
    CLUB_APP_ID: z
      .string()
      .regex(/^[\w-]+(\.[\w-]+)+$/, 'must be the phone app’s id, such as com.example.members')
      .optional(),
    CLUB_APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z\d]{10}$/, 'must be ten capital letters and digits')
      .optional(),
    CLUB_ANDROID_FINGERPRINTS: z
      .string()
      .toUpperCase()
      .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim()))
      .refine(
        (list) => list.every((fingerprint) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(fingerprint)),
        'must list SHA-256 fingerprints, each 32 pairs of hex digits joined by colons',
      )
      .optional(),
  })
  .refine((read) => read.CLUB_APP_ID || !(read.CLUB_APPLE_TEAM_ID || read.CLUB_ANDROID_FINGERPRINTS), {
    path: ['CLUB_APP_ID'],
    error: 'must be set for links to open the phone app',
  });

/** The files by which iOS and Android confirm that links to the club may open its phone app. */
export function serveAppLinks(server: FastifyInstance, env: Env): void {
  const {
    CLUB_APP_ID: appId,
    CLUB_APPLE_TEAM_ID: team,
    CLUB_ANDROID_FINGERPRINTS: fingerprints,
  } = readSettings(settings, env);
  const ios = { appIDs: [`${team}.${appId}`], components: [{ '/': '/api/*', exclude: true }, { '/': '*' }] };
  const android = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: { namespace: 'android_app', package_name: appId, sha256_cert_fingerprints: fingerprints },
  };
  const files = {
    'apple-app-site-association': { applinks: { details: team ? [ios] : [] } },
    'assetlinks.json': fingerprints ? [android] : [],
  };
  for (const [name, content] of Object.entries(files))
    server.get(`/.well-known/${name}`, { schema: { hide: true } }, async () => content);
}
