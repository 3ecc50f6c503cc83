import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { http, type Schemas } from '@/core/api/client';
import { useNow } from '@/core/clock';
import { useMay } from '@/core/signed-in';
import { useUrlState } from '@/core/url-state';
import { previewThenSave } from '@/features/bookings/public';
import { MemberPicker } from '@/features/members/public';
import { Button } from '@/ui/button';
import { choicesOf, Segmented } from '@/ui/choices';
import { Row, Section } from '@/ui/layout';
import { goBack, Screen } from '@/ui/screen';
import { useAction } from '@/ui/use-action';
import { HoldSheet } from './hold-sheet';
import { ProgramList } from './program-list';
import { ProgramSheet } from './program-sheet';

/** What staff see below a program. */
export function ProgramAdmin({
  program,
  onRegister,
}: {
  program: Schemas['Program'];
  onRegister(memberId: string): void;
}): ReactElement {
  const [sheet, setSheet] = useState<'edit' | 'hold'>();
  const close = (): void => setSheet(undefined);
  const cancel = useAction(async () => {
    const send = (query: { preview?: string }) =>
      http.DELETE('/api/programs/{id}', { params: { path: program, query } });
    if (await previewThenSave('Cancel the program', send, true)) goBack('/manage/programs');
  });
  // Once a league has fixtures its players are settled, and its matches hold their own courts.
  const open = useNow() < Date.parse(program.endsAt) && !program.hasFixtures;
  return (
    <Section title="For staff">
      {useMay('manager') && (
        <Row wrap>
          <Button label="Edit" icon={PencilIcon} onPress={() => setSheet('edit')} />
          {open && <Button label={program.hold ? 'Change courts' : 'Hold courts'} onPress={() => setSheet('hold')} />}
          <Button kind="danger" label="Cancel program" busy={cancel.busy} onPress={cancel.run} />
        </Row>
      )}
      {open && <MemberPicker label="Register a member by name or number" onPick={({ id }) => onRegister(id)} />}
      {sheet === 'edit' && <ProgramSheet program={program} onClose={close} />}
      {sheet === 'hold' && <HoldSheet program={program} onClose={close} />}
    </Section>
  );
}

export function ManageProgramsScreen(): ReactElement {
  const [adding, setAdding] = useState(false);
  const [when = 'current', setWhen] = useUrlState<'current' | 'ended'>('when');
  return (
    <Screen
      title="Programs"
      back="/manage"
      inSidebar
      fill
      actions={
        useMay('manager') && (
          <Button kind="primary" label="Add program" icon={PlusIcon} onPress={() => setAdding(true)} />
        )
      }
    >
      <Segmented label="Which programs" choices={choicesOf(['current', 'ended'])} value={when} onChange={setWhen} />
      <ProgramList ended={when === 'ended'} />
      {adding && <ProgramSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
