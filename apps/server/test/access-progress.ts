import { MANAGER, SIGNED_IN } from './access-people';
import { must } from './club';
import { addChallenge } from './training';

async function entrant({ club, owner }) {
  const { id } = await addChallenge(club);
  await must(owner.put(`/api/challenges/${id}/entry`, {}));
  return { url: `/api/challenges/${id}/disqualifications/${owner.id}` };
}

export const PROGRESS_ROWS = {
  'DELETE /api/me/workout-imports': [SIGNED_IN],
  'DELETE /api/challenges/{id}/entry': [SIGNED_IN, ({ club }) => addChallenge(club)],
  'DELETE /api/challenges/{id}/disqualifications/{memberId}': [MANAGER, null, entrant],
};
