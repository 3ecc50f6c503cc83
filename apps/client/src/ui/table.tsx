import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Row } from './layout';
import { Press } from './press';
import { Text } from './text';
import { useTextScale } from './text-size';
import { useColors, useIsDesktop } from './theme';

export interface TableCell {
  text: string;
  /** From 0 to 1, for a heat map. */
  shade?: number | undefined;
  strong?: boolean;
  href?: string | undefined;
}

interface Props {
  label: string;
  columns: { title: string; numeric: boolean; width: number }[];
  rows: TableCell[][];
  /** The position of a row that stands out, such as the reader's own. */
  marked?: number;
}

/** Scrolls sideways when it does not fit. On a desktop a long one scrolls under its header. */
export function Table({ label, columns, rows, marked }: Props): ReactElement {
  const [colors, scale, { height }] = [useColors(), useTextScale(), useWindowDimensions()];
  const maxHeight = useIsDesktop() ? height * 0.75 : undefined;
  const cell = (
    { text, shade, strong, href }: TableCell,
    index: number,
    role: 'cell' | 'columnheader',
  ): ReactElement => {
    const [numeric, width] = [columns[index]?.numeric, (columns[index]?.width ?? 0) * scale];
    const content = (
      <Text
        kind={role === 'columnheader' ? 'caption' : strong || href ? 'label' : 'detail'}
        tone={role === 'columnheader' ? 'muted' : href ? 'brand' : 'text'}
        digits
        style={numeric && { textAlign: 'right' }}
      >
        {text}
      </Text>
    );
    return (
      <View
        key={index}
        role={role}
        style={{ flexGrow: width, flexBasis: width, width, paddingHorizontal: 6, paddingVertical: 12 }}
      >
        {/* At its darkest the shade still leaves the text its contrast. */}
        {shade ? (
          <View
            style={[
              StyleSheet.absoluteFill,
              { margin: 1, borderRadius: 4, backgroundColor: colors.brand, opacity: 0.05 + 0.4 * shade },
            ]}
          />
        ) : null}
        {href ? (
          <Press role="link" onPress={() => router.push(href)} style={{ marginVertical: -12, paddingVertical: 12 }}>
            {content}
          </Press>
        ) : (
          content
        )}
      </View>
    );
  };
  return (
    <Card style={{ padding: 10 }}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
        <View role="table" aria-label={label} style={{ flexGrow: 1 }}>
          <Row gap={0} role="row">
            {columns.map(({ title }, index) => cell({ text: title }, index, 'columnheader'))}
          </Row>
          <ScrollView role="rowgroup" tabIndex={0} style={{ maxHeight }}>
            {[...rows.entries()].map(([position, cells]) => (
              <Row
                key={position}
                gap={0}
                role="row"
                style={[
                  { alignItems: 'stretch', borderTopWidth: 1, borderColor: colors.divider },
                  position === marked && { backgroundColor: colors.brandSoft },
                ]}
              >
                {cells.map((value, index) => cell(value, index, 'cell'))}
              </Row>
            ))}
          </ScrollView>
        </View>
      </ScrollView>
    </Card>
  );
}
