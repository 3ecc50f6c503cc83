import { belongsTo } from '@club/domain/members/roles';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignedIn } from '@/core/signed-in';
import { switchTo } from '@/core/switch-to';
import { Count } from '@/ui/badge';
import { Row } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { radius, useColors } from '@/ui/theme';
import { isWithin, TABS } from './destinations';
import { useUnreadByDestination } from './use-unread';

export function TabBar(): ReactElement {
  const colors = useColors();
  const path = usePathname();
  const { me } = useSignedIn();
  const unread = useUnreadByDestination();
  const { bottom } = useSafeAreaInsets();
  return (
    <Row
      gap={0}
      role="navigation"
      style={{ backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider, paddingBottom: bottom }}
    >
      {TABS.filter(({ audience }) => belongsTo(audience, me)).map(({ href, title, icon: Icon }) => {
        const current = isWithin(path, href);
        return (
          <Press
            key={href}
            role="link"
            aria-current={current ? 'page' : undefined}
            onPress={() => switchTo(href)}
            style={styles.tab}
          >
            <View style={[styles.pill, current && { backgroundColor: colors.brandSoft }]}>
              <Icon size={22} color={current ? colors.brand : colors.muted} />
              <View style={styles.count}>
                <Count count={unread[href] ?? 0} />
              </View>
            </View>
            <Text kind="caption" tone={current ? 'brand' : 'muted'} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          </Press>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2, outlineOffset: -3 },
  count: { position: 'absolute', top: -4, right: 0 },
  pill: { paddingHorizontal: 14, paddingVertical: 3, borderRadius: radius.round },
});
