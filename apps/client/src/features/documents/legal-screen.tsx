import { DOCUMENT_KINDS, DOCUMENT_TITLES, type DocumentKind } from '@club/domain/documents/schemas';
import { formatDate } from '@club/domain/format/time';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { api, type Schemas } from '@/core/api/client';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { type QueryState, QueryView } from '@/ui/states';
import { Text } from '@/ui/text';

export function useDocument(kind: DocumentKind, version?: number): QueryState<Schemas['Document']> {
  return api.useQuery('get', '/api/documents/{kind}', { params: { path: { kind }, query: { version } } });
}

/** It needs no sign-in. */
export function LegalScreen(): ReactElement {
  const asked = useLocalSearchParams().kind;
  const kind = DOCUMENT_KINDS.find((known) => known === asked) ?? 'privacy';
  const [earlier, setEarlier] = useState<number>();
  return (
    <View role="main" style={{ flex: 1, paddingTop: useSafeAreaInsets().top }}>
      <Screen title={DOCUMENT_TITLES[kind]} back="/">
        <QueryView query={useDocument(kind, earlier)}>
          {({ body, publishedAt, version }) => (
            <>
              {earlier && (
                <Banner tone="warning" text="This version has been replaced.">
                  <Button label="Read the current one" onPress={() => setEarlier(undefined)} />
                </Banner>
              )}
              <Text selectable>{body || 'The club has no waiver.'}</Text>
              {publishedAt && (
                <Text kind="detail" tone="muted">
                  Version {version}, published {formatDate(publishedAt)}
                </Text>
              )}
              {version > 1 && (
                <Button kind="quiet" label="Read the version before" onPress={() => setEarlier(version - 1)} />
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
