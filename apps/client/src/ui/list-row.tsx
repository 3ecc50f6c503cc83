import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from './layout';
import { Press } from './press';
import { Text } from './text';
import { useIsCramped } from './text-size';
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
  const cramped = useIsCramped();
  const main = [styles.main, cramped && { minWidth: '75%' as const }];
  const content = (
    <>
      {Icon ? <Icon size={22} color={colors.brand} /> : !cramped && leading}
      <Column grow>
        {cramped && leading ? <Row style={{ paddingBottom: 4 }}>{leading}</Row> : null}
        <Text kind="strong">{title}</Text>
        {detail ? (
          <Text kind="detail" tone="muted" numberOfLines={cramped ? undefined : 3}>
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
    <Row gap={0} wrap={cramped} style={{ backgroundColor: colors.surface }}>
      {open ? (
        <Press role={href ? 'link' : 'button'} onPress={open} style={[main, { backgroundColor: colors.surface }]}>
          {content}
        </Press>
      ) : (
        <View style={main}>{content}</View>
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
