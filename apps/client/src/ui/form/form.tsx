import { useMutation } from '@tanstack/react-query';
import {
  type FormikContextType,
  type FormikErrors,
  FormikProvider,
  type FormikValues,
  setIn,
  useField,
  useFormik,
} from 'formik';
import { type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import type { z } from 'zod';
import { ApiError } from '@/core/api/api-error';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { UnsavedContext } from '@/ui/sheet';

interface Props<Schema extends z.ZodType> {
  /** The server's own schema for this request. */
  schema: Schema;
  initial: Partial<z.input<Schema>>;
  submit: string;
  onSubmit(values: z.output<Schema>): Promise<unknown>;
  children: ReactNode;
}

function toErrors(messages: [path: string, message: string][]): FormikErrors<FormikValues> {
  return messages.reduceRight((errors, [path, message]) => setIn(errors, path, message), {});
}

/** A form's state, for a screen that places the submit button itself. `problem` is the line to show beside that button. */
export function useSchemaForm<Schema extends z.ZodType>({
  schema,
  initial,
  onSubmit,
}: Omit<Props<Schema>, 'submit' | 'children'>): {
  formik: FormikContextType<FormikValues>;
  problem: string | undefined;
} {
  const save = useMutation({ mutationFn: onSubmit });
  const formik = useFormik<FormikValues>({
    initialValues: initial,
    validateOnBlur: false,
    validate: (values) =>
      toErrors(schema.safeParse(values).error?.issues.map(({ path, message }) => [path.join('.'), message]) ?? []),
    onSubmit: (values, { setErrors }) =>
      save
        .mutateAsync(schema.parse(values))
        .catch((error) => error instanceof ApiError && setErrors(toErrors(Object.entries(error.fields)))),
  });
  const hasFieldErrors = formik.submitCount > 0 && !formik.isValid;
  return { formik, problem: hasFieldErrors ? 'Check the fields marked above.' : save.error?.message };
}

/** Shows each error beside its field, the server's included, and keeps what was typed when a save fails. */
export function Form<Schema extends z.ZodType>({ submit, children, ...form }: Props<Schema>): ReactElement {
  const { formik, problem } = useSchemaForm(form);
  const unsaved = useContext(UnsavedContext);
  useEffect(() => {
    unsaved.current = formik.dirty;
    return () => {
      unsaved.current = false;
    };
  }, [unsaved, formik.dirty]);
  return (
    <FormikProvider value={formik}>
      <Column gap={16}>
        {children}
        {problem && <Banner tone="danger" text={problem} />}
        <Button kind="primary" label={submit} busy={formik.isSubmitting} onPress={formik.submitForm} />
      </Column>
    </FormikProvider>
  );
}

/** For a part of a form that depends on another field. */
export function useFormValue<Value>(name: string): [Value, (value: Value) => void] {
  const [{ value }, , { setValue }] = useField<Value>(name);
  return [value, setValue];
}
