import { formatMoney, readCents } from '@club/domain/format/money';
import { readDecimal } from '@club/domain/format/numbers';
import { fromKg, toKg, type Unit } from '@club/domain/tracking/units';
import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { Input, type InputProps } from '@/ui/input';
import { Field, type FieldProps, useFieldError } from './field';
import { useFormValue } from './form';

export function TextField({ name, label, hint, ...props }: FieldProps & TextInputProps): ReactElement {
  const [value, setValue] = useFormValue<string | null | undefined>(name);
  const { submitForm } = useFormikContext();
  const invalid = useFieldError(name) !== undefined;
  return (
    <Field name={name} label={label} hint={hint}>
      <Input
        label={label}
        invalid={invalid}
        value={value ?? ''}
        onChangeText={setValue}
        onSubmitEditing={props.multiline ? undefined : submitForm}
        {...props}
      />
    </Field>
  );
}

export function EmailField(props: Partial<FieldProps> & TextInputProps): ReactElement {
  return (
    <TextField
      name="email"
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...props}
    />
  );
}

export function PasswordField({ isNew, label = 'Password' }: { isNew?: boolean; label?: string }): ReactElement {
  const hint = isNew ? 'At least 8 characters. A few unrelated words work well.' : undefined;
  return (
    <TextField
      name="password"
      label={label}
      hint={hint}
      secureTextEntry
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
    />
  );
}

interface TypedProps<Value> extends Omit<InputProps, 'value' | 'onChange'> {
  value: Value;
  onChange(value: Value): void;
  read(text: string): Value;
  show(value: Value): string;
}

/** Keeps the text as it is being typed, and tidies it afterwards. */
export function TypedInput<Value>({ value, onChange, read, show, ...props }: TypedProps<Value>): ReactElement {
  const [typing, setTyping] = useState<string>();
  function type(text: string): void {
    setTyping(text);
    onChange(read(text.trim()));
  }
  return (
    <Input
      autoComplete="off"
      selectTextOnFocus
      {...props}
      value={typing ?? show(value)}
      onChangeText={type}
      onBlur={() => setTyping(undefined)}
    />
  );
}

export interface Numeric {
  read(text: string): number | undefined;
  show(value: number): string;
  inputMode: 'numeric' | 'decimal';
}

export const WHOLE: Numeric = {
  inputMode: 'numeric',
  read: (text) => (/^\d+$/.test(text) ? Number(text) : undefined),
  show: String,
};
export const DECIMAL: Numeric = { inputMode: 'decimal', read: readDecimal, show: String };

/** Typed in the member's unit; its value is in kilograms. */
export function weightIn(unit: Unit): Numeric {
  const read = (text: string): number | undefined => {
    const weight = readDecimal(text);
    return weight && toKg(weight, unit);
  };
  return { inputMode: 'decimal', read, show: (kilograms) => String(fromKg(kilograms, unit)) };
}

type NumericProps = FieldProps & Pick<TextInputProps, 'style' | 'placeholder' | 'autoFocus' | 'onSubmitEditing'>;

// Text that is no number is kept as it is, so that the schema refuses it and it stays on screen.
export function NumericInput({
  name,
  as: { read, show, inputMode },
  onChange,
  ...props
}: Omit<NumericProps, 'hint'> & {
  as: Numeric;
  onFocus?(): void;
  /** For a caller that sets the form's value itself. */
  onChange?(value: number | string | null | undefined): void;
}): ReactElement {
  const [value, setValue] = useFormValue<number | string | null | undefined>(name);
  return (
    <TypedInput
      {...props}
      invalid={useFieldError(name) !== undefined}
      inputMode={inputMode}
      value={value}
      onChange={onChange ?? setValue}
      read={(text) => read(text) ?? (text || null)}
      show={(shown) => (typeof shown === 'number' ? show(shown) : (shown ?? ''))}
    />
  );
}

export function NumberField({ as = WHOLE, hint, ...input }: NumericProps & { as?: Numeric }): ReactElement {
  return (
    <Field name={input.name} label={input.label} hint={hint}>
      <NumericInput {...input} as={as} />
    </Field>
  );
}

/** Typed in dollars; its value is in cents. */
export function MoneyField(props: FieldProps): ReactElement {
  return <NumberField {...props} as={{ inputMode: 'decimal', read: readCents, show: formatMoney }} />;
}

export function CurrentPasswordField(): ReactElement {
  return (
    <TextField
      name="current"
      label="Current password"
      secureTextEntry
      autoCapitalize="none"
      autoComplete="current-password"
    />
  );
}
