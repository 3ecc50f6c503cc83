import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, Row } from './layout';
import { Press } from './press';
import { Text } from './text';
import { useColors } from './theme';

interface Props {
  title: string;
  detail?: string | undefined;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A button of its own, beside the part that opens the row. */
  action?: ReactNode;
  onPress?: (() => void) | undefined;
  href?: string | undefined;
}

export function ListRow({ title, detail, icon: Icon, leading, trailing, action, onPress, href }: Props): ReactElement {
  const colors = useColors();
  const open = href ? () => router.push(href) : onPress;
  // On a small phone, or with large text, a badge beside the title would leave it no room.
  const { width, fontScale } = useWindowDimensions();
  const cramped = width / fontScale < 360;
  const content = (
    <>
      {Icon ? <Icon size={22} color={colors.brand} /> : leading}
      <Column grow>
        <Text kind="strong">{title}</Text>
        {detail ? (
          <Text kind="detail" tone="muted" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
        {cramped && trailing ? <Row style={{ paddingTop: 4 }}>{trailing}</Row> : null}
      </Column>
      {!cramped && trailing}
      {href && !trailing && !action && <ChevronRightIcon size={20} color={colors.muted} />}
    </>
  );
  return (
    <Row gap={0} style={{ backgroundColor: colors.surface }}>
      {open ? (
        <Press
          role={href ? 'link' : 'button'}
          onPress={open}
          style={[styles.main, { backgroundColor: colors.surface }]}
        >
          {content}
        </Press>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

/** One line of a thing's details. */
export function Fact({ icon: Icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <Row gap={12} top>
      <View style={{ paddingTop: 2 }}>
        <Icon size={20} color={useColors().brand} />
      </View>
      <Text>{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 12,
    outlineOffset: -3,
  },
  action: { paddingRight: 4 },
});
