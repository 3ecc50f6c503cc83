import { idParams, ok, pageOf } from '@club/domain/common/schemas';
import {
  invitationInput,
  levelInput,
  levelView,
  listedPlayer,
  openGameInput,
  openGameView,
  playersQuery,
  sportParams,
} from '@club/domain/open-games/schemas';
import { wholeList } from '../../core/database/page';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { addDemoLevels, addDemoOpenGames } from './demo';
import { listOpenGames } from './game-store';
import { closeGame, invitePlayer, openGame } from './host';
import { joinGame } from './join';
import { listLevels, listPlayers, saveLevel } from './levels';

function routes(api: Api): void {
  api.get(
    '/api/open-games',
    { summary: 'Games with a place left, and my own', access: 'signed-in', reply: pageOf(openGameView) },
    async (call) => wholeList(await listOpenGames(call)),
  );
  api.put(
    '/api/open-games/:id',
    {
      summary: 'Open my reservation’s free places',
      access: 'signed-in',
      params: idParams,
      body: openGameInput,
      reply: ok,
    },
    (call, { params, body }) => openGame(call, params.id, body),
  );
  api.delete(
    '/api/open-games/:id',
    { summary: 'Close it to newcomers', access: 'signed-in', params: idParams, reply: ok },
    (call, { params }) => closeGame(call, params.id),
  );
  api.post(
    '/api/open-games/:id/players',
    { summary: 'Join a game', access: 'signed-in', params: idParams, reply: ok },
    (call, { params }) => joinGame(call, params.id),
  );
  api.post(
    '/api/open-games/:id/invitations',
    {
      summary: 'Invite a listed player to my game',
      access: 'signed-in',
      params: idParams,
      body: invitationInput,
      reply: ok,
    },
    (call, { params, body }) => invitePlayer(call, params.id, body.memberId),
  );
  api.get(
    '/api/me/levels',
    { summary: 'My level in each sport', access: 'signed-in', reply: pageOf(levelView) },
    async (call) => wholeList(await listLevels(call)),
  );
  api.put(
    '/api/me/levels/:sport',
    {
      summary: 'Set my level, and whether I am listed',
      access: 'signed-in',
      params: sportParams,
      body: levelInput,
      reply: ok,
    },
    (call, { params, body }) => saveLevel(call, params.sport, body),
  );
  api.get(
    '/api/players',
    { summary: 'The partner directory', access: 'signed-in', query: playersQuery, reply: pageOf(listedPlayer) },
    (call, { query }) => listPlayers(call, query),
  );
}

export const openGamesFeature: Feature = {
  name: 'open-games',
  routes,
  fillDemo: addDemoLevels,
  refreshDemo: addDemoOpenGames,
};
