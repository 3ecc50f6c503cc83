import { countOf } from '@club/domain/format/names';
import { IMPORT_FIELDS, type ImportField } from '@club/domain/member-import/fields';
import type { ImportOptions } from '@club/domain/member-import/schemas';
import { MEMBER_STATUSES, type MemberStatus } from '@club/domain/members/roles';
import type { DateOrder } from '@club/domain/time/typed-date';
import { type ReactElement, useState } from 'react';
import type { Schemas } from '@/core/api/client';
import { Badge } from '@/ui/badge';
import { Chips, type Choice, choicesOf } from '@/ui/choices';
import { Card, Column, Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

const FIELD_LABELS: Record<ImportField, string> = {
  memberNumber: 'Member number',
  firstName: 'First name',
  lastName: 'Last name',
  fullName: 'Full name',
  email: 'E-mail',
  phone: 'Phone',
  status: 'Status',
  membershipType: 'Membership',
  joinedOn: 'Member since',
  birthDate: 'Date of birth',
  nextPaymentOn: 'Next payment',
  familyId: 'Family or account',
  amountDue: 'Amount due',
  keyTag: 'Key tag',
  emergencyContact: 'Emergency contact',
};
const FIELD_CHOICES = [...IMPORT_FIELDS, null].map((value) => ({
  value,
  label: value ? FIELD_LABELS[value] : 'Ignore',
}));
const STATUS_CHOICES = [...choicesOf(MEMBER_STATUSES), { value: null, label: 'Leave out' }];
const ORDER_CHOICES: Choice<DateOrder>[] = [
  { value: 'month-first', label: 'Month first' },
  { value: 'day-first', label: 'Day first' },
];

interface Props {
  preview: Schemas['ImportPreview'];
  options: ImportOptions;
  onChange(options: ImportOptions): void;
}

/** How the file was read, for staff to correct. */
export function ImportReview({ preview: { columns, statuses, dates }, options, onChange }: Props): ReactElement {
  const [matching, setMatching] = useState<number>();
  function match(field: ImportField | null): void {
    onChange({
      ...options,
      columns: columns.map((column, index) =>
        index === matching ? field : column.field === field ? null : column.field,
      ),
    });
    setMatching(undefined);
  }
  const map = (word: string, status: MemberStatus | null): void =>
    onChange({
      ...options,
      statuses: [...(options.statuses ?? []).filter((other) => other.word !== word), { word, status }],
    });
  return (
    <>
      {dates.map(({ field, header, example, order }) => (
        <Card key={field} gap={4}>
          <Text kind="strong">
            In “{header}”, which comes first in {example}?
          </Text>
          <Chips
            label={`Order of ${header}`}
            choices={ORDER_CHOICES}
            value={order ?? undefined}
            onChange={(chosen) => onChange({ ...options, dateOrders: { ...options.dateOrders, [field]: chosen } })}
          />
        </Card>
      ))}
      {statuses.length > 0 && (
        <Section title="Status words">
          <Card>
            {statuses.map(({ word, count, status }) => (
              <Column key={word}>
                <Text kind="label">
                  {word || 'Empty'} · {countOf(count, 'row')}
                </Text>
                <Chips
                  label={`Meaning of ${word || 'an empty status'}`}
                  choices={STATUS_CHOICES}
                  value={status}
                  onChange={(chosen) => map(word, chosen)}
                />
              </Column>
            ))}
          </Card>
        </Section>
      )}
      <Section title="Columns">
        <Group>
          {[...columns.entries()].map(([position, { header, example, field }]) => (
            <ListRow
              key={position}
              title={header || `Column ${position + 1}`}
              detail={example}
              trailing={<Badge label={field ? FIELD_LABELS[field] : 'Ignored'} tone={field ? 'brand' : 'muted'} />}
              onPress={() => setMatching(position)}
            />
          ))}
        </Group>
      </Section>
      {matching !== undefined && (
        <Sheet title={`What is in “${columns[matching]?.header}”?`} onClose={() => setMatching(undefined)}>
          <Chips label="Field" choices={FIELD_CHOICES} value={columns[matching]?.field} onChange={match} />
        </Sheet>
      )}
    </>
  );
}
