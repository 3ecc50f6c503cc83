import { belongsTo } from '@club/domain/members/roles';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSignedIn } from '@/core/signed-in';
import { switchTo } from '@/core/switch-to';
import { Count } from '@/ui/badge';
import { Column } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { fixed, radius } from '@/ui/theme';
import { isWithin, SIDEBAR } from './destinations';
import { useUnreadByDestination } from './use-unread';

export function Sidebar(): ReactElement {
  const path = usePathname();
  const { me, club } = useSignedIn();
  const unread = useUnreadByDestination();
  const groups = SIDEBAR.map((group) => ({
    ...group,
    destinations: group.destinations.filter(({ audience }) => belongsTo(audience, me)),
  })).filter(({ destinations }) => destinations.length > 0);
  const around = groups.flatMap(({ destinations }) => destinations).filter(({ href }) => isWithin(path, href));
  const currentHref = (around.find(({ href }) => path.startsWith(href)) ?? around[0])?.href;
  // Trainers and staff have their work first.
  groups.unshift(...groups.splice(1, 1));
  return (
    <ScrollView role="navigation" style={styles.bar} contentContainerStyle={styles.content}>
      <Text kind="heading" style={styles.name}>
        {club.name}
      </Text>
      {groups.map(({ title, destinations }) => (
        <Column key={title}>
          {groups.length > 1 && (
            <Text kind="caption" style={styles.group}>
              {title}
            </Text>
          )}
          {destinations.map(({ href, title: label, icon: Icon }) => {
            const current = href === currentHref;
            const color = current ? fixed.green : fixed.onGreen;
            return (
              <Press
                key={href}
                role="link"
                aria-current={current ? 'page' : undefined}
                onPress={() => switchTo(href)}
                style={[styles.item, current && { backgroundColor: fixed.accent }]}
              >
                <Icon size={20} color={color} />
                <Text kind="label" style={{ color, flex: 1 }}>
                  {label}
                </Text>
                <Count count={unread[href] ?? 0} />
              </Press>
            );
          })}
        </Column>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { width: 240, flexGrow: 0, backgroundColor: fixed.green },
  content: { padding: 12, gap: 16 },
  name: { color: fixed.onGreen, paddingHorizontal: 12, paddingTop: 16 },
  group: { color: fixed.accent, paddingHorizontal: 12, paddingBottom: 4 },
  item: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: radius.control,
    backgroundColor: fixed.green,
    outlineColor: fixed.onGreen,
    outlineOffset: -2,
  },
});
