import { belongsTo } from '@club/domain/members/roles';
import type { ReactElement } from 'react';
import { useSignedIn } from '@/core/signed-in';
import { Checklist } from '@/features/club/checklist';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { MANAGE } from './destinations';

export function ManageScreen(): ReactElement {
  const { me } = useSignedIn();
  return (
    <Screen title="Manage">
      <Checklist />
      <Group>
        {MANAGE.filter(({ audience }) => belongsTo(audience, me)).map(({ audience: _, ...row }) => (
          <ListRow key={row.href} {...row} />
        ))}
      </Group>
    </Screen>
  );
}
