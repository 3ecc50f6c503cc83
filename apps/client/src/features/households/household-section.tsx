import { capitalise, fullName } from '@club/domain/format/names';
import { PLACES, placeInput } from '@club/domain/households/schemas';
import { type ReactElement, useState } from 'react';
import { api, http, type Schemas } from '@/core/api/client';
import { useHousehold } from '@/core/subject';
import { withId } from '@/core/url-state';
import { MemberPicker } from '@/features/members/public';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { choicesOf } from '@/ui/choices';
import { SelectField } from '@/ui/form/choice-fields';
import { Form } from '@/ui/form/form';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedGroup } from '@/ui/paged-group';
import { onePage } from '@/ui/paged-list';
import { Sheet } from '@/ui/sheet';
import { useAction } from '@/ui/use-action';

type Relative = Schemas['HouseholdMember'];

const placeOf = ({ payer, dependant }: Relative): (typeof PLACES)[number] =>
  payer ? 'payer' : dependant ? 'dependant' : 'adult';

function describeRelative(relative: Relative): string {
  const { membershipType, status } = relative;
  return [capitalise(placeOf(relative)), membershipType, status !== 'active' && capitalise(status)]
    .filter(Boolean)
    .join(' · ');
}

function PlaceSheet({ relative, onClose }: { relative: Relative; onClose(): void }): ReactElement {
  const remove = useAction(() => http.DELETE('/api/members/{id}/household', withId(relative.id)).then(onClose));
  return (
    <Sheet title={fullName(relative)} onClose={onClose}>
      <Form
        schema={placeInput}
        initial={{ place: placeOf(relative) }}
        submit="Save"
        onSubmit={(body) => http.PUT('/api/members/{id}/household', { ...withId(relative.id), body }).then(onClose)}
      >
        <SelectField
          name="place"
          label="In the household"
          choices={choicesOf(PLACES)}
          hint="Adults can book for dependants, and the payer’s card is charged for them. Anyone under 18 is a dependant."
        />
      </Form>
      <Button kind="danger" label="Take out of the household" busy={remove.busy} onPress={remove.run} />
    </Sheet>
  );
}

export function HouseholdSection({ memberId, editable }: { memberId: string; editable: boolean }): ReactElement {
  const query = api.useQuery('get', '/api/household', { params: { query: { memberId } } });
  const [editing, setEditing] = useState<Relative>();
  const add = useAction(({ id }: { id: string }) =>
    http.POST('/api/members/{id}/household', { ...withId(memberId), body: { memberId: id } }),
  );
  return (
    <Section title="Household">
      <PagedGroup
        query={onePage(query, query.data?.items)}
        empty="Not in a household."
        row={(relative) => (
          <ListRow
            key={relative.id}
            title={fullName(relative)}
            detail={describeRelative(relative)}
            href={relative.id === memberId ? undefined : `/manage/members/${relative.id}`}
            action={
              editable && (
                <Button
                  kind="quiet"
                  label="Change"
                  name={`Change ${relative.firstName}’s place`}
                  onPress={() => setEditing(relative)}
                />
              )
            }
          />
        )}
      />
      {editable && <MemberPicker label="Add to the household by name or number" onPick={add.run} />}
      {editing && <PlaceSheet relative={editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}

/** For a member's own Account. Only staff change a household. */
export function MyHousehold(): ReactElement | null {
  const people = useHousehold();
  if (people.length < 2) return null;
  return (
    <Section title="My household">
      <Group>
        {people.map((relative) => (
          <ListRow
            key={relative.id}
            leading={<Avatar person={relative} />}
            title={fullName(relative)}
            detail={describeRelative(relative)}
          />
        ))}
      </Group>
    </Section>
  );
}
