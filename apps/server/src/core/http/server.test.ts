import { expect, test } from 'vitest';
import { must, openClub } from '../../../test/club';

const FINGERPRINT = Array(32).fill('AB').join(':');
const linkFilesOf = ({ anonymous }) =>
  Promise.all(
    ['apple-app-site-association', 'assetlinks.json'].map((name) => must(anonymous.get(`/.well-known/${name}`))),
  );

test('with no phone app named, none may open the club’s links', async () => {
  expect(await linkFilesOf(await openClub())).toEqual([{ applinks: { details: [] } }, []]);
});

test('the club’s own phone app may open its links, except the API’s', async () => {
  const env = {
    CLUB_APP_ID: 'com.example.members',
    CLUB_APPLE_TEAM_ID: 'ABCDE12345',
    CLUB_ANDROID_FINGERPRINTS: `${FINGERPRINT.toLowerCase()}, ${FINGERPRINT}`,
  };
  const [{ applinks }, [{ target }]] = await linkFilesOf(await openClub({ env }));
  expect(applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.example.members'], components: [{ '/': '/api/*', exclude: true }, { '/': '*' }] },
  ]);
  expect(target).toMatchObject({ package_name: env.CLUB_APP_ID, sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT] });
});

test.each([
  [{ CLUB_APPLE_TEAM_ID: 'ABCDE12345' }, 'CLUB_APP_ID must be set'],
  [{ CLUB_APP_ID: 'a.b', CLUB_ANDROID_FINGERPRINTS: 'AB:CD' }, 'CLUB_ANDROID_FINGERPRINTS must list'],
])('%o is refused at the start', (env, message) => expect(openClub({ env })).rejects.toThrow(message));
