import { signatureInput } from '@club/domain/documents/schemas';
import type { Named } from '@club/domain/format/names';
import { formatDate } from '@club/domain/format/time';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { http } from '@/core/api/client';
import { useSignedIn } from '@/core/signed-in';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { TextField } from '@/ui/form/text-fields';
import { Card, Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { EmptyState, QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useDocument } from './legal-screen';
import { useWaivers } from './waiver-link';

function SignSheet({
  person,
  onPaper,
  onClose,
}: {
  person: Named & { id: string };
  onPaper: boolean;
  onClose(): void;
}): ReactElement {
  const own = useSignedIn().me.id === person.id;
  return (
    <Sheet title={own ? 'Waiver' : `Waiver for ${person.firstName}`} onClose={onClose}>
      <QueryView query={useDocument('waiver')}>
        {({ body, version }) => (
          <>
            <Card>
              <Text>{body}</Text>
            </Card>
            <Form
              key={version}
              schema={signatureInput}
              initial={{ version, name: '', memberId: person.id }}
              submit={onPaper ? 'Record the signed paper' : 'I agree and sign'}
              onSubmit={(signature) => http.POST('/api/waivers', { body: signature }).then(onClose)}
            >
              <TextField
                name="name"
                label={onPaper ? 'Name of who signed it' : 'Your full name'}
                hint={own || onPaper ? undefined : `You sign as ${person.firstName}’s parent or guardian.`}
              />
            </Form>
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

/** Where the member and their dependants stand, or with `memberId`, for staff, where that member does. */
export function Waivers({ memberId }: { memberId?: string }): ReactElement {
  const people = useWaivers(memberId).data?.items ?? [];
  const [signing, setSigning] = useState<Named & { id: string }>();
  return (
    <>
      {people.map((person) => {
        const { id, state, firstName, signedAt, signedName, onPaper } = person;
        if (signedAt)
          return (
            <Banner
              key={id}
              tone="brand"
              text={`${firstName}’s waiver was signed${onPaper ? ' on paper' : ''} by ${signedName}, ${formatDate(signedAt)}`}
            />
          );
        if (state === 'needs_guardian')
          return (
            <Banner key={id} tone="warning" text="A parent or guardian needs to sign the club’s waiver for you." />
          );
        return (
          state === 'missing' && (
            <Banner key={id} tone="warning" text={`The club’s waiver is not signed for ${firstName}.`}>
              <Button label={memberId ? 'Record a signed paper' : 'Read and sign'} onPress={() => setSigning(person)} />
            </Banner>
          )
        );
      })}
      {signing && <SignSheet person={signing} onPaper={memberId !== undefined} onClose={() => setSigning(undefined)} />}
    </>
  );
}

export function WaiversScreen(): ReactElement {
  return (
    <Screen title="Waiver" back="/">
      <QueryView query={useWaivers()}>
        {({ items }) =>
          items.every(({ state }) => state === 'none') ? (
            <EmptyState icon={FileTextIcon} title="Nothing to sign" detail="The club has no waiver." />
          ) : (
            <>
              <Waivers />
              <Group>
                <ListRow icon={FileTextIcon} title="Read the waiver" href="/legal/waiver" />
              </Group>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
