import type { Sport } from '@club/domain/courts/sports';
import { fullName } from '@club/domain/format/names';
import { dateOf } from '@club/domain/format/time';
import { type LeagueInput, leagueInput } from '@club/domain/leagues/schemas';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { api, http, type Schemas } from '@/core/api/client';
import { useMay } from '@/core/signed-in';
import { withId } from '@/core/url-state';
import { previewThenSave } from '@/features/bookings/public';
import { useCourtChoices, useSports } from '@/features/courts/public';
import { Button } from '@/ui/button';
import { Chip, choicesOf } from '@/ui/choices';
import { MultiSelectField, OptionalPart, SelectField } from '@/ui/form/choice-fields';
import { Field } from '@/ui/form/field';
import { Form, useFormValue } from '@/ui/form/form';
import { NumberField } from '@/ui/form/text-fields';
import { DateTimeField } from '@/ui/form/time-fields';
import { SkipDates } from '@/ui/form/weekly-field';
import { Group, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

function CourtsField(): ReactElement {
  const [sport] = useFormValue<Sport>('sport');
  return (
    <MultiSelectField
      name="courtIds"
      label="Courts"
      hint="With fewer courts than matches, they follow each other."
      choices={useCourtChoices(sport)}
    />
  );
}

/** Players are tapped two at a time, and each two become a pair. */
function PairsField({ programId }: { programId: string }): ReactElement {
  const roster = api.useQuery('get', '/api/programs/{id}/roster', withId(programId)).data?.items ?? [];
  const [pairs, setPairs] = useFormValue<string[][]>('pairs');
  const order = pairs.flat();
  function toggle(memberId: string): void {
    const next = order.includes(memberId)
      ? pairs.filter((pair) => !pair.includes(memberId)).flat()
      : [...order, memberId];
    setPairs(next.flatMap((_, index) => (index % 2 ? [] : [next.slice(index, index + 2)])));
  }
  return (
    <Field name="pairs" label="Pairs" hint="Tap the players two at a time.">
      <Row wrap style={{ rowGap: 0 }}>
        {roster.map((player) => {
          const at = order.indexOf(player.id);
          return (
            <Chip
              key={player.id}
              label={`${at < 0 ? '' : `${Math.floor(at / 2) + 1}. `}${fullName(player)}`}
              selected={at >= 0}
              onPress={() => toggle(player.id)}
            />
          );
        })}
      </Row>
    </Field>
  );
}

/** On a league program: its fixtures, or for a manager the way to draw them up. */
export function FixturesSection({ program }: { program: Schemas['Program'] }): ReactElement | null {
  const [manager, sports] = [useMay('manager'), useSports()];
  const [open, setOpen] = useState(false);
  if (program.hasFixtures)
    return (
      <Group>
        <ListRow icon={TrophyIcon} title="Standings and fixtures" href={`/leagues/${program.id}`} />
      </Group>
    );
  if (!manager) return null;
  async function save(body: LeagueInput): Promise<void> {
    if (
      await previewThenSave('Publish the fixtures', (query) =>
        http.POST('/api/leagues/{id}/fixtures', { params: { path: program, query }, body }),
      )
    )
      setOpen(false);
  }
  return (
    <>
      <Button label="Draw up the fixtures" icon={TrophyIcon} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Round robin" onClose={() => setOpen(false)}>
          <Form
            schema={leagueInput}
            initial={{
              sport: sports.find((sport) => program.title.toLowerCase().includes(sport)) ?? sports[0],
              bestOf: 3,
              courtIds: program.hold?.courtIds ?? [],
              startsAt: program.startsAt,
              matchMinutes: 60,
              skipDates: program.hold?.repeat?.skipDates ?? [],
            }}
            submit="Preview the fixtures"
            onSubmit={save}
          >
            <SelectField name="sport" label="Sport" choices={choicesOf(sports)} />
            <CourtsField />
            <DateTimeField name="startsAt" label="First night" hint="One round a week, at this time." />
            <SkipDates name="skipDates" from={dateOf(program.startsAt)} />
            <NumberField name="matchMinutes" label="Minutes for a match" />
            <SelectField
              name="bestOf"
              label="Best of"
              choices={[1, 3, 5].map((value) => ({ value, label: String(value) }))}
            />
            <OptionalPart name="pairs" label="Fixed pairs" hint="Otherwise singles." whenOn={[]}>
              <PairsField programId={program.id} />
            </OptionalPart>
          </Form>
        </Sheet>
      )}
    </>
  );
}
