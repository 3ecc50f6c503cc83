import { randomUUID } from 'node:crypto';
import { MATRIX } from './access-matrix';
import { things } from './access-things';
import { must } from './club';

const CONTACT = { phone: '+13125550199', emergencyContact: 'Canary contact' };

/** Matches the owner's contact details. */
export const contactOf = ({ email }) => new RegExp(`5550199|Canary contact|${email}`);

/** A new owner and their trainer, and a caller who stands to them as `name` says. */
export async function castFor(club, name) {
  const ownTrainer = await club.person('trainer');
  const housed = name === 'guardian' || name === 'housemate';
  const { id: householdId } = housed ? (await club.rows('insert into households default values returning id'))[0] : {};
  const owner = await club.person('member', {
    ...CONTACT,
    trainerId: ownTrainer.id,
    householdId,
    dependant: name === 'guardian',
  });
  const cast = { club, ownTrainer, owner, manager: club.manager };
  if (housed) cast[name] = await club.person('member', { householdId });
  if (name === 'formerTrainer') {
    cast[name] = await club.person('trainer');
    await club.db
      .insertInto('messages')
      .values({
        id: randomUUID(),
        memberId: owner.id,
        trainerId: cast[name].id,
        senderId: owner.id,
        body: 'Canary message',
        sentAt: club.clock.now(),
      })
      .execute();
  }
  const roles = { otherMember: 'member', otherTrainer: 'trainer', desk: 'desk', revoked: 'manager' };
  const caller = name === 'anonymous' ? club.anonymous : (cast[name] ?? (await club.person(roles[name])));
  if (name === 'revoked') await must(caller.delete('/api/sessions/current'));
  return { ...cast, caller };
}

/** The valid request that the route's row describes. */
export async function requestFor(cast, route) {
  const [[, path], [, thing, rest]] = [route.split(' '), MATRIX[route]];
  const address = thing ? path.replace('{id}', (await (things[thing] ?? thing)(cast)).id) : path;
  const { url = address, query = '', body, headers } = typeof rest === 'function' ? await rest(cast) : { body: rest };
  return { url: url + query, body, headers };
}

let described: Promise<object> | undefined;

/** Each route's OpenAPI operation, by its name in the matrix. */
export function operationsOf(club) {
  described ??= must(club.anonymous.get('/api/openapi.json')).then(({ paths, components }) => {
    const resolve = (_key, value) => components.schemas[value?.$ref?.split('/').at(-1)] ?? value;
    return Object.fromEntries(
      Object.entries(paths).flatMap(([path, methods]) =>
        Object.entries(methods).map(([method, { tags, parameters = [], requestBody }]) => [
          `${method.toUpperCase()} ${path}`,
          JSON.parse(
            JSON.stringify(
              { tag: tags[0], parameters, body: requestBody?.content['application/json'].schema },
              resolve,
            ),
          ),
        ]),
      ),
    );
  });
  return described;
}
