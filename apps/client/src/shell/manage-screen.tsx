import { groupBy } from '@club/domain/common/collections';
import { belongsTo } from '@club/domain/members/roles';
import type { ReactElement } from 'react';
import { useSignedIn } from '@/core/signed-in';
import { Checklist } from '@/features/club/checklist';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { MANAGE } from './destinations';

export function ManageScreen(): ReactElement {
  const { me } = useSignedIn();
  return (
    <Screen title="Manage">
      <Checklist />
      {[
        ...groupBy(
          MANAGE.filter(({ audience }) => belongsTo(audience, me)),
          ({ setUp }) => (setUp ? 'Set-up' : 'Day to day'),
        ),
      ].map(([heading, rows]) => (
        <Section key={heading} title={heading}>
          <Group>
            {rows.map(({ href, title, detail, icon }) => (
              <ListRow key={href} href={href} title={title} detail={detail} icon={icon} />
            ))}
          </Group>
        </Section>
      ))}
    </Screen>
  );
}
