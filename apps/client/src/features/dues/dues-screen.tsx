import { describePrice } from '@club/domain/dues/describe-price';
import { planInput } from '@club/domain/dues/schemas';
import { formatMoney } from '@club/domain/format/money';
import { countOf } from '@club/domain/format/names';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { api, dataOf, http, type Schemas } from '@/core/api/client';
import { TestPaymentsNote } from '@/features/billing/public';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { SelectField, ToggleField } from '@/ui/form/choice-fields';
import { Form } from '@/ui/form/form';
import { MoneyField, TextField } from '@/ui/form/text-fields';
import { Card, Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { askFirst } from '@/ui/overlay-store';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';
import { useAction } from '@/ui/use-action';

const PERIODS = [
  { value: 1, label: 'Monthly' },
  { value: 3, label: 'Quarterly' },
  { value: 6, label: 'Half-yearly' },
  { value: 12, label: 'Yearly' },
];

const describeCharges = ({ count, totalCents }: { count: number; totalCents: number }): string =>
  `${countOf(count, 'membership')}, ${formatMoney(totalCents)}`;

export function DuesScreen(): ReactElement {
  const query = api.useQuery('get', '/api/dues');
  const [editing, setEditing] = useState<Partial<Schemas['Plan']>>();
  const close = (): void => setEditing(undefined);
  const turn = useAction(async (on: boolean) => {
    const { firstRun } = dataOf(await http.GET('/api/dues'));
    const message = on
      ? `The first run bills ${describeCharges(firstRun)}, now. Earlier periods are never billed.`
      : 'Periods that start while dues are off are never billed.';
    const verb = `Turn dues ${on ? 'on' : 'off'}`;
    if (await askFirst({ title: `${verb}?`, message, confirm: verb }))
      await http.PUT('/api/dues', { body: { on, firstRunCents: firstRun.totalCents } });
  });
  return (
    <Screen
      title="Plans and dues"
      back="/manage"
      inSidebar
      actions={<Button kind="primary" label="Add plan" icon={PlusIcon} onPress={() => setEditing({})} />}
    >
      <TestPaymentsNote />
      <QueryView query={query}>
        {({ on, plans, unpriced, nextMonth }) => (
          <>
            <Card>
              <Toggle
                label="Bill dues"
                detail={`Still to bill over the next month: ${describeCharges(nextMonth)}.`}
                value={on}
                onChange={turn.run}
              />
            </Card>
            <Section title="Plans">
              {plans.length + unpriced.length === 0 ? (
                <Text tone="muted">Add a plan, and give members its name as their membership.</Text>
              ) : (
                <Group>
                  {plans.map((plan) => (
                    <ListRow
                      key={plan.id}
                      title={plan.name}
                      detail={`${describePrice(plan)} · ${countOf(plan.members, 'active member')}`}
                      trailing={
                        plan.undated > 0 && <Badge label={`${plan.undated} with no start date`} tone="warning" />
                      }
                      onPress={() => setEditing(plan)}
                    />
                  ))}
                  {unpriced.map(({ name, members }) => (
                    <ListRow
                      key={name}
                      title={name}
                      detail={countOf(members, 'member')}
                      trailing={<Badge label="No price yet" tone="warning" />}
                      onPress={() => setEditing({ name })}
                    />
                  ))}
                </Group>
              )}
              {plans.some(({ undated }) => undated > 0) && (
                <Text kind="detail" tone="muted">
                  A member with no start date has no billing day, and is not billed. Give them one on their page, or
                  import a next payment date.
                </Text>
              )}
            </Section>
          </>
        )}
      </QueryView>
      {editing && (
        <Sheet title={editing.name ?? 'Add a plan'} onClose={close}>
          <Form
            schema={planInput}
            initial={{ name: '', periodMonths: 1, perHousehold: false, ...editing }}
            submit="Save plan"
            onSubmit={(body) => http.PUT('/api/plans', { body }).then(close)}
          >
            {!editing.name && (
              <TextField name="name" label="Name" hint="Members whose membership has this name are on the plan." />
            )}
            <MoneyField name="priceCents" label="Price" hint="$0 stops billing it." />
            <SelectField name="periodMonths" label="Billed" choices={PERIODS} />
            <ToggleField
              name="perHousehold"
              label="One price for a household"
              hint="Billed to the household’s payer."
            />
          </Form>
        </Sheet>
      )}
    </Screen>
  );
}
