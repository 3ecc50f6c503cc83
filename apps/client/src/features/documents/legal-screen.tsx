import { DOCUMENT_KINDS, DOCUMENT_TITLES, type DocumentKind } from '@club/domain/documents/schemas';
import { formatDate } from '@club/domain/format/time';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { api } from '@/core/api/client';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { type QueryState, QueryView } from '@/ui/states';
import { Text } from '@/ui/text';

export function useDocument(
  kind: DocumentKind,
): QueryState<{ version: number; body: string; publishedAt: string | null }> {
  return api.useQuery('get', '/api/documents/{kind}', { params: { path: { kind } } });
}

/** It needs no sign-in. */
export function LegalScreen(): ReactElement {
  const asked = useLocalSearchParams().kind;
  const kind = DOCUMENT_KINDS.find((known) => known === asked) ?? 'privacy';
  return (
    <View role="main" style={{ flex: 1, paddingTop: useSafeAreaInsets().top }}>
      <Screen title={DOCUMENT_TITLES[kind]} back="/">
        <QueryView query={useDocument(kind)}>
          {({ body, publishedAt }) => (
            <>
              <Text selectable>{body || 'The club has no waiver.'}</Text>
              {publishedAt && (
                <Text kind="detail" tone="muted">
                  Published {formatDate(publishedAt)}
                </Text>
              )}
            </>
          )}
        </QueryView>
        {kind === 'privacy' && (
          <Button label="Download or delete my data" onPress={() => router.push('/delete-account')} />
        )}
      </Screen>
    </View>
  );
}
