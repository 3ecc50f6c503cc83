import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { api } from '@/core/api/client';
import { useMay } from '@/core/signed-in';
import { Badge } from '@/ui/badge';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { useColors } from '@/ui/theme';

const STEPS = [
  { key: 'hasCourt', title: 'Add a court', detail: 'Its sports and opening hours', href: '/manage/courts' },
  { key: 'hasClass', title: 'Add a class', detail: 'Once, or weekly for a season', href: '/manage/timetable' },
  { key: 'hasMembers', title: 'Bring in your members', detail: 'From a CSV or Excel file', href: '/manage/import' },
] as const;

/** Shown to managers until the club has something of everything. */
export function Checklist(): ReactElement | null {
  const colors = useColors();
  const done = api.useQuery('get', '/api/club/checklist', {}, { enabled: useMay('manager') }).data;
  if (!done || STEPS.every(({ key }) => done[key])) return null;
  return (
    <Section title="Get your club ready">
      <Group>
        {STEPS.map(({ key, ...step }) =>
          done[key] ? (
            <ListRow
              key={key}
              title={step.title}
              icon={CircleCheckIcon}
              trailing={<Badge label="Done" tone="brand" />}
            />
          ) : (
            <ListRow key={key} {...step} leading={<CircleIcon size={22} color={colors.border} />} />
          ),
        )}
      </Group>
    </Section>
  );
}
