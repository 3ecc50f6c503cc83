import { groupBy } from '@club/domain/common/collections';
import { capitalise, countOf } from '@club/domain/format/names';
import { formatNumber } from '@club/domain/format/numbers';
import { formatDay } from '@club/domain/format/time';
import { daysBetween } from '@club/domain/time/plain-date';
import { MEALS } from '@club/domain/tracking/kinds';
import { sumOf } from '@club/domain/tracking/progress';
import { mealInput } from '@club/domain/tracking/schemas';
import { useFormikContext } from 'formik';
import PlusIcon from 'lucide-react-native/icons/plus';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useToday } from '@/core/clock';
import { newId } from '@/core/new-id';
import { Button, IconButton } from '@/ui/button';
import { Chips, choicesOf } from '@/ui/choices';
import { SelectField } from '@/ui/form/choice-fields';
import { Pair } from '@/ui/form/field';
import { DECIMAL, NumberField, TextField } from '@/ui/form/text-fields';
import { DateField } from '@/ui/form/time-fields';
import { Column, Row } from '@/ui/layout';
import { toast } from '@/ui/overlay-store';
import { PagedList } from '@/ui/paged-list';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { LogRow, LogSheet, useLogActions } from './log-list';
import { type Log, useLogs } from './queries';

type Meal = Log<'nutrition'>;

const RECENT = 8;
const MACROS = [
  ['proteinG', 'Protein'],
  ['carbsG', 'Carbs'],
  ['fatG', 'Fat'],
] as const;

function describeMeals(meals: Meal[]): string {
  const total = (part: 'calories' | (typeof MACROS)[number][0]): number => sumOf(meals.map((meal) => meal[part]));
  const macros = MACROS.filter(([part]) => total(part) > 0).map(
    ([part, label]) => `${formatNumber(total(part))} g ${label.toLowerCase()}`,
  );
  return [`${formatNumber(total('calories'))} kcal`, ...macros].join(' · ');
}

function RecentMeals({ meals }: { meals: Meal[] }): ReactElement | null {
  const { setValues, values } = useFormikContext<Meal>();
  const recent = [
    ...groupBy(
      meals.filter(({ name }) => name),
      ({ name }) => name,
    ),
  ].slice(0, RECENT);
  if (recent.length === 0) return null;
  return (
    <Chips
      label="Recent meals"
      scroll
      choices={recent.map(([name]) => ({ value: name, label: name }))}
      value={values.name}
      onChange={(name) => setValues({ ...(meals.find((meal) => meal.name === name) as Meal), date: values.date })}
    />
  );
}

export function MealList(): ReactElement {
  const [today, logs, { save, remove }] = [useToday(), useLogs('nutrition'), useLogActions('nutrition')];
  const [editing, setEditing] = useState<Partial<Meal>>();
  const meals = [...logs.items].sort(
    (a, b) => daysBetween(a.date, b.date) || MEALS.indexOf(a.meal) - MEALS.indexOf(b.meal),
  );
  const days = groupBy(meals, ({ date }) => date);
  const repeat = useAction(async (eaten: Meal[]) => {
    const copies = eaten.map((meal) => ({ ...mealInput.parse(meal), date: today, id: newId() }));
    for (const { id, ...meal } of copies) await save(id, meal);
    toast({
      text: `Added ${countOf(eaten.length, 'meal')} to today`,
      action: { label: 'Undo', onPress: () => Promise.all(copies.map(remove)) },
    });
  });
  const nextMeal = MEALS.find((meal) => !days.get(today)?.some((logged) => logged.meal === meal)) ?? 'snack';
  const row = (meal: Meal): ReactElement => {
    const day = days.get(meal.date) ?? [];
    return (
      <>
        {day[0] === meal && (
          <DayHeader
            title={formatDay(meal.date, today)}
            detail={describeMeals(day)}
            action={
              meal.date !== today && (
                <Button
                  kind="quiet"
                  label="Repeat day"
                  name={`Repeat day: ${formatDay(meal.date, today)}`}
                  onPress={() => repeat.run(day)}
                />
              )
            }
          />
        )}
        <LogRow
          log={meal}
          title={meal.name || capitalise(meal.meal)}
          detail={`${capitalise(meal.meal)} · ${formatNumber(meal.calories)} kcal`}
          onEdit={() => setEditing(meal)}
          action={
            meal.date !== today && (
              <IconButton
                label={`Repeat ${meal.name || meal.meal} today`}
                icon={RepeatIcon}
                onPress={() => repeat.run([meal])}
              />
            )
          }
        />
      </>
    );
  };
  return (
    <>
      <Button
        kind="primary"
        label="Log a meal"
        icon={PlusIcon}
        onPress={() => setEditing({ date: today, meal: nextMeal, name: '' })}
      />
      <PagedList
        query={{ ...logs, data: logs.data && { pages: [{ items: meals }] } }}
        keyOf={({ id }) => id}
        row={row}
        empty={
          <EmptyState icon={UtensilsIcon} title="No meals yet" detail="Calories are enough. Add macros if you like." />
        }
      />
      {editing && (
        <LogSheet kind="nutrition" noun="meal" schema={mealInput} log={editing} onClose={() => setEditing(undefined)}>
          {!editing.id && <RecentMeals meals={logs.items} />}
          <SelectField name="meal" label="Meal" choices={choicesOf(MEALS)} />
          <Pair>
            <TextField name="name" label="What you ate" />
            <NumberField name="calories" label="Calories" />
          </Pair>
          <Row gap={12} top>
            {MACROS.map(([name, label]) => (
              <Column key={name} grow>
                <NumberField name={name} label={`${label} (g)`} as={DECIMAL} />
              </Column>
            ))}
          </Row>
          <DateField name="date" label="Day" />
        </LogSheet>
      )}
    </>
  );
}

function DayHeader({ title, detail, action }: { title: string; detail: string; action: ReactNode }): ReactElement {
  return (
    <Row wrap gap={0} style={{ backgroundColor: useColors().brandSoft, paddingVertical: 8 }}>
      <Column grow style={{ minWidth: '60%', paddingHorizontal: 16 }}>
        <Text kind="label" level={2}>
          {title}
        </Text>
        <Text kind="caption" tone="muted" digits>
          {detail}
        </Text>
      </Column>
      {action}
    </Row>
  );
}
