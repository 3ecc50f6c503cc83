import { type ReactElement, type ReactNode, useState } from 'react';
import { Chip, Chips, type Choice } from '@/ui/choices';
import { SearchInput } from '@/ui/input';
import { Column, Group, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';
import { Field, type FieldProps } from './field';
import { useFormValue } from './form';

const MOST_CHIPS = 8;
const MOST_MATCHES = 6;

/** Chips for a few choices, and a search for many. */
function Select<Value>({
  label,
  choices,
  value,
  onChange,
}: {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}): ReactElement {
  const [search, setSearch] = useState<string>();
  if (choices.length <= MOST_CHIPS) return <Chips label={label} choices={choices} value={value} onChange={onChange} />;
  const matches = choices.filter((choice) => choice.label.toLowerCase().includes(search?.trim().toLowerCase() ?? ''));
  function choose(choice: Choice<Value>): void {
    onChange(choice.value);
    setSearch(undefined);
  }
  const current = choices.find((choice) => choice.value === value)?.label;
  return (
    <Column gap={4}>
      <SearchInput
        label={label}
        placeholder={current ?? 'Search'}
        value={search ?? current ?? ''}
        onFocus={() => setSearch('')}
        onChangeText={setSearch}
      />
      {search !== undefined && (
        <Group>
          {matches.slice(0, MOST_MATCHES).map((choice) => (
            <ListRow key={String(choice.value)} title={choice.label} onPress={() => choose(choice)} />
          ))}
          {matches.length !== 0 && matches.length <= MOST_MATCHES ? null : (
            <Text kind="detail" tone="muted" style={{ padding: 16 }}>
              {matches.length === 0 ? 'Nothing matches.' : 'Type to find others.'}
            </Text>
          )}
        </Group>
      )}
    </Column>
  );
}

export function SelectField<Value>({ choices, ...props }: FieldProps & { choices: Choice<Value>[] }): ReactElement {
  const [value, setValue] = useFormValue<Value>(props.name);
  return (
    <Field {...props}>
      <Select label={props.label} choices={choices} value={value} onChange={setValue} />
    </Field>
  );
}

export function MultiSelectField<Value>({
  choices,
  ...props
}: FieldProps & { choices: Choice<Value>[] }): ReactElement {
  const [chosen, setChosen] = useFormValue<Value[]>(props.name);
  const toggle = (toggled: Value): void =>
    setChosen(choices.map(({ value }) => value).filter((value) => chosen.includes(value) !== (value === toggled)));
  return (
    <Field {...props}>
      <Row role="group" aria-label={props.label} wrap style={{ rowGap: 0 }}>
        {choices.map(({ value, label }) => (
          <Chip key={String(value)} label={label} selected={chosen.includes(value)} onPress={() => toggle(value)} />
        ))}
      </Row>
    </Field>
  );
}

export function ToggleField({ name, label, hint }: FieldProps): ReactElement {
  const [value, setValue] = useFormValue<boolean>(name);
  return <Toggle label={label} detail={hint} value={value} onChange={setValue} />;
}

/** A switch for an optional part of a form, whose value is null while it is off. */
export function OptionalPart({
  name,
  label,
  hint,
  whenOn,
  children,
}: FieldProps & { whenOn: unknown; children: ReactNode }): ReactElement {
  const [value, setValue] = useFormValue<unknown>(name);
  const on = value !== null && value !== undefined;
  return (
    <>
      <Toggle label={label} detail={hint} value={on} onChange={(next) => setValue(next ? whenOn : null)} />
      {on && children}
    </>
  );
}
