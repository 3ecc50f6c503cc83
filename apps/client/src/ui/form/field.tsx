import { useFormikContext } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

export interface FieldProps {
  name: string;
  label: string;
  hint?: string | undefined;
}

/** Errors appear once the form has been submitted, not while someone is still typing for the first time. */
export function useFieldError(name: string): string | undefined {
  const { submitCount, getFieldMeta } = useFormikContext();
  const error: unknown = getFieldMeta(name).error;
  return submitCount > 0 ? [error].flat().find((message) => typeof message === 'string') : undefined;
}

export function Field({ name, label, hint, children }: FieldProps & { children: ReactNode }): ReactElement {
  const error = useFieldError(name);
  return (
    <Column gap={4} style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text kind="label">{label}</Text>
      {children}
      {error ? (
        <Text kind="detail" tone="danger" role="alert">
          {error}
        </Text>
      ) : (
        hint && (
          <Text kind="detail" tone="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

/** Two short fields on one line. */
export function Pair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <Row gap={12} top>
      <Column grow>{children[0]}</Column>
      <Column grow>{children[1]}</Column>
    </Row>
  );
}
