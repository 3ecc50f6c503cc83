import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { api } from '@/core/api/client';
import { setTitle } from '@/platform/host';
import { CourtLines } from './court-lines';
import { Column } from './layout';
import { Text } from './text';
import { fixed, useColors, useIsDesktop } from './theme';

/** The frame of every screen that comes before signing in. */
export function WelcomeScreen({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const colors = useColors();
  const desktop = useIsDesktop();
  const { top, bottom } = useSafeAreaInsets();
  const club = api.useQuery('get', '/api/club').data;
  useEffect(() => setTitle(title), [title]);
  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      role="main"
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, flexDirection: desktop ? 'row' : 'column' }}
      >
        <View style={[styles.hero, desktop ? styles.heroBeside : { paddingTop: top + 96 }]}>
          <CourtLines />
          <Text kind="label" style={{ color: fixed.accent }}>
            Member portal
          </Text>
          <Text kind={desktop ? 'display' : 'title'} style={{ color: fixed.onGreen }}>
            {club?.name ?? ' '}
          </Text>
        </View>
        <View style={[styles.side, desktop && { flex: 1, justifyContent: 'center' }, { paddingBottom: bottom + 24 }]}>
          <Column gap={16} style={styles.content}>
            <Text kind="heading" level={1}>
              {title}
            </Text>
            {children}
          </Column>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  hero: { backgroundColor: fixed.green, padding: 24, justifyContent: 'flex-end', overflow: 'hidden', gap: 4 },
  heroBeside: { flex: 1, padding: 48 },
  side: { padding: 24, alignItems: 'center' },
  content: { width: '100%', maxWidth: 400 },
});
