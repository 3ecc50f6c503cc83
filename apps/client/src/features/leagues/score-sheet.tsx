import { type Score, SIDES, score } from '@club/domain/leagues/schemas';
import { describeFormat, type MatchFormat, partName } from '@club/domain/leagues/scoring';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useFieldError } from '@/ui/form/field';
import { Form } from '@/ui/form/form';
import { NumericInput, WHOLE } from '@/ui/form/text-fields';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import type { Match } from './match-rows';

// Rows that are left empty at the end were not played.
const typedScore = z.object({
  score: z
    .array(z.object({ home: z.unknown(), away: z.unknown() }))
    .transform((rows): unknown[] =>
      rows.filter((_, index) => rows.slice(index).some(({ home, away }) => (home ?? away ?? null) !== null)),
    )
    .pipe(score),
});

function PartRow({ match, index }: { match: Match & MatchFormat; index: number }): ReactElement {
  const part = `${partName(match.sport)} ${index + 1}`;
  const error = [useFieldError(`score.${index}.home`), useFieldError(`score.${index}.away`)].find(Boolean);
  return (
    <>
      <Row gap={12}>
        <Text kind="label" style={styles.part}>
          {part}
        </Text>
        {SIDES.map((side) => (
          <View key={side} style={styles.side}>
            <NumericInput
              name={`score.${index}.${side}`}
              label={`${part}: ${match[side]}`}
              as={WHOLE}
              style={styles.points}
            />
          </View>
        ))}
      </Row>
      {error && (
        <Text kind="detail" tone="danger" role="alert">
          {part}: {error}
        </Text>
      )}
    </>
  );
}

export function ScoreSheet({
  title,
  match,
  save,
  onClose,
  children,
}: {
  title: string;
  match: Match & MatchFormat;
  save(body: { score: Score }): Promise<unknown>;
  onClose(): void;
  children?: ReactNode;
}): ReactElement {
  const parts = [...Array(match.bestOf).keys()];
  const rows = parts.map((index) => match.score[index] ?? { home: null, away: null });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text kind="detail" tone="muted">
        {describeFormat(match)}
      </Text>
      <Form
        schema={typedScore}
        initial={{ score: rows }}
        submit="Save score"
        onSubmit={(body) => save(body).then(onClose)}
      >
        <Column gap={8}>
          <Row gap={12} aria-hidden style={{ alignItems: 'flex-end' }}>
            <View style={styles.part} />
            {SIDES.map((side) => (
              <Text key={side} kind="label" center style={styles.side}>
                {match[side]}
              </Text>
            ))}
          </Row>
          {parts.map((index) => (
            <PartRow key={index} match={match} index={index} />
          ))}
        </Column>
      </Form>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ part: { flex: 2 }, side: { flex: 3 }, points: { textAlign: 'center' } });
