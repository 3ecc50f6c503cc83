import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, type Space, useColors, useIsDesktop } from './theme';

interface BoxProps extends ViewProps {
  gap?: Space;
  grow?: boolean;
}

export function Column({ gap = 0, grow, style, ...props }: BoxProps): ReactElement {
  return <View {...props} style={[{ gap }, grow && styles.grow, style]} />;
}

export function Row({
  gap = 8,
  grow,
  wrap,
  top,
  style,
  ...props
}: BoxProps & { wrap?: boolean; top?: boolean }): ReactElement {
  return (
    <View
      {...props}
      style={[
        { gap, flexDirection: 'row', alignItems: top ? 'flex-start' : 'center' },
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

/** Side by side on a desktop, one above the other on a phone. */
export function Split({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  if (!useIsDesktop()) return <Column gap={24}>{children}</Column>;
  return (
    <Row gap={32} top>
      <View style={{ flex: 3 }}>{children[0]}</View>
      <View style={{ flex: 2 }}>{children[1]}</View>
    </Row>
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors().divider }} />;
}

export function Card({ gap = 12, style, ...props }: BoxProps): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      style={[{ backgroundColor: useColors().surface, borderRadius: radius.card, padding: 16 }, style]}
    />
  );
}

/** Rows on one surface, with lines between them. */
export function Group({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card gap={0} style={{ padding: 0, overflow: 'hidden' }}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap={8}>
      <Row wrap style={{ justifyContent: 'space-between', rowGap: 12 }}>
        <Text kind="strong" level={2}>
          {title}
        </Text>
        {action && <View style={{ marginVertical: -12, marginRight: -12 }}>{action}</View>}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1, minWidth: 0 }, wrap: { flexWrap: 'wrap' } });
