import { plainDate } from '@club/domain/common/schemas';
import { formatDate, formatTime } from '@club/domain/format/time';
import { readDate } from '@club/domain/time/typed-date';
import { readTime } from '@club/domain/time/typed-time';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useToday } from '@/core/clock';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { TOUCH } from '@/ui/theme';
import { Field, type FieldProps, useFieldError } from './field';
import { useFormValue } from './form';
import { MonthPicker } from './month-picker';
import { TypedInput } from './text-fields';

const isDate = (text: string): boolean => plainDate.safeParse(text).success;

interface PartProps {
  label: string;
  invalid: boolean;
  value: string;
  onChange(value: string): void;
}

/** A closing time of midnight means the end of the day. */
function TimeInput({ closing, ...props }: PartProps & { closing?: boolean }): ReactElement {
  const read = (text: string): string =>
    readTime(text)?.replace(closing ? '00:00' : '24:00', closing ? '24:00' : '00:00') ?? text;
  return (
    <TypedInput
      {...props}
      placeholder="6:30 pm"
      autoCapitalize="none"
      read={read}
      show={(time) => (readTime(time) === time ? formatTime(time) : time)}
    />
  );
}

/** Typed, or picked from a month. `beside` shares its line. */
function DateInput({ beside, ...props }: PartProps & { beside?: ReactNode }): ReactElement {
  const today = useToday();
  const [picking, setPicking] = useState(false);
  function pick(date: string): void {
    props.onChange(date);
    setPicking(false);
  }
  return (
    <Column gap={4}>
      <Row gap={12}>
        <Column style={{ flex: 3, justifyContent: 'center' }}>
          <TypedInput
            {...props}
            placeholder="Month/day/year"
            style={{ paddingRight: TOUCH }}
            read={(text) => readDate(text, 'month-first', Number(today.slice(0, 4)) + 5) ?? text}
            show={(date) => (isDate(date) ? formatDate(date) : date)}
          />
          <View style={{ position: 'absolute', right: 0 }}>
            <IconButton
              label={`Pick from a calendar: ${props.label}`}
              icon={CalendarDaysIcon}
              onPress={() => setPicking(!picking)}
            />
          </View>
        </Column>
        {beside && <Column style={{ flex: 2 }}>{beside}</Column>}
      </Row>
      {picking && (
        <MonthPicker around={isDate(props.value) ? props.value : today} selected={[props.value]} onPick={pick} />
      )}
    </Column>
  );
}

function usePart({ name, label }: FieldProps): PartProps {
  const [value, onChange] = useFormValue<string | null | undefined>(name);
  return { label, invalid: useFieldError(name) !== undefined, value: value ?? '', onChange };
}

export function TimeField({ closing, ...props }: FieldProps & { closing?: boolean }): ReactElement {
  return (
    <Field {...props}>
      <TimeInput {...usePart(props)} closing={closing} />
    </Field>
  );
}

export function DateField(props: FieldProps): ReactElement {
  return (
    <Field {...props}>
      <DateInput {...usePart(props)} />
    </Field>
  );
}

/** Its value is the club's wall time, "2027-03-14T15:00". An instant from the server is left as it is until edited. */
export function DateTimeField(props: FieldProps): ReactElement {
  const { label, invalid, value, onChange } = usePart(props);
  const at = Math.max(value.lastIndexOf('T'), 0);
  const [date, time] = [value.slice(0, at), value.slice(at + 1).replace(/^(\d\d:\d\d):\d\d.*/, '$1')];
  const timeInput = (
    <TimeInput
      label={`${label}: time`}
      invalid={invalid}
      value={time}
      onChange={(next) => onChange(`${date}T${next}`)}
    />
  );
  return (
    <Field {...props}>
      <DateInput
        label={`${label}: date`}
        invalid={invalid}
        value={date}
        onChange={(next) => onChange(`${next}T${time}`)}
        beside={timeInput}
      />
    </Field>
  );
}
