import { FAMILY_AND_STAFF, MANAGER, SIGNED_IN, STAFF } from './access-people';
import { must } from './club';
import { drawnLeague, GAME, leagueProgram, openGame, setLevel, tableOf, WATCH, WIN } from './play';
import { addCourt } from './steps';

const game = async ({ club, owner }) => openGame(owner, await addCourt(club));

async function league(cast) {
  cast.rival = await cast.club.person();
  return drawnLeague(cast.club, [cast.owner, cast.rival]);
}

const watch = ({ club }) => addCourt(club).then(() => ({ body: WATCH }));

async function drawRecord({ club }) {
  await club.rows(`insert into draws values ('2027-03-12', 'seed', now()) on conflict do nothing`);
  return { url: '/api/draw-records/2027-03-12' };
}

async function playedMatch(cast) {
  const [match] = (await league(cast)).matches;
  await cast.club.db
    .updateTable('matches')
    .set({ startsAt: cast.club.clock.now() })
    .where('id', '=', match.id)
    .execute();
  return match;
}

async function reportedMatch(cast) {
  const match = await playedMatch(cast);
  await must(cast.rival.put(`/api/matches/${match.id}/score`, { score: WIN }));
  return match;
}

async function listedMember({ club }) {
  const player = await club.person();
  await setLevel(player, 3, true);
  return { body: { memberId: player.id } };
}

export const PLAY_ROWS = {
  'GET /api/court-finder': [SIGNED_IN, null, () => ({ query: `?${new URLSearchParams(WATCH)}` })],
  'GET /api/court-watches': [SIGNED_IN],
  'POST /api/court-watches': [SIGNED_IN, null, watch],
  'DELETE /api/court-watches/{id}': [
    FAMILY_AND_STAFF,
    async (cast) => must(cast.owner.post('/api/court-watches', (await watch(cast)).body)),
  ],
  'GET /api/draws': [SIGNED_IN],
  'PUT /api/draws/{date}': [
    SIGNED_IN,
    null,
    ({ club }) => club.settings({ drawOn: true }).then(() => ({ url: '/api/draws/2027-03-12', body: { wishes: [] } })),
  ],
  'GET /api/draw-records': [STAFF],
  'GET /api/draw-records/{date}': [STAFF, null, drawRecord],
  'GET /api/open-games': [SIGNED_IN],
  'PUT /api/open-games/{id}': [['owner'], 'reservation', GAME],
  'DELETE /api/open-games/{id}': [['owner'], game],
  'POST /api/open-games/{id}/players': [
    SIGNED_IN,
    game,
    ({ caller }) => caller.put('/api/me/levels/squash', { level: 3, listed: false }).then(() => ({})),
  ],
  'POST /api/open-games/{id}/invitations': [['owner'], game, listedMember],
  'GET /api/me/levels': [SIGNED_IN],
  'PUT /api/me/levels/{sport}': [
    SIGNED_IN,
    null,
    () => ({ url: '/api/me/levels/squash', body: { level: 1, listed: true } }),
  ],
  'GET /api/players': [SIGNED_IN, null, () => ({ query: '?sport=squash' })],
  'DELETE /api/programs/{id}/courts': [MANAGER, 'program'],
  'GET /api/leagues': [SIGNED_IN],
  'GET /api/leagues/{id}': [SIGNED_IN, league],
  'GET /api/leagues/{id}/standings': [SIGNED_IN, league],
  'POST /api/leagues/{id}/fixtures': [
    MANAGER,
    null,
    async ({ club }) => {
      const { id, input } = await leagueProgram(club, await club.people(2));
      return { url: `/api/leagues/${id}/fixtures`, body: input };
    },
  ],
  'DELETE /api/league-teams/{id}': [STAFF, async (cast) => (await tableOf(cast.owner, await league(cast)))[0]],
  'GET /api/matches/{id}': [SIGNED_IN, playedMatch],
  'PUT /api/matches/{id}/time': [
    STAFF,
    async (cast) => (await league(cast)).matches[0],
    async ({ club }) => ({ body: { courtId: (await addCourt(club)).id, startsAt: '2027-03-10T10:00' } }),
  ],
  'PUT /api/matches/{id}/score': [['owner', 'guardian'], playedMatch, { score: WIN }],
  'PUT /api/matches/{id}/answer': [['owner', 'guardian'], reportedMatch, { agree: true, score: WIN }],
  'PUT /api/matches/{id}/result': [STAFF, playedMatch, { walkover: 'home' }],
};
