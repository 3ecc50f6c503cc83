import type { ScanInput } from '@club/domain/check-in/schemas';
import { capitalise, fullName } from '@club/domain/format/names';
import { formatWhen } from '@club/domain/format/time';
import { useIsFocused } from 'expo-router';
import CameraIcon from 'lucide-react-native/icons/camera';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { api } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { MemberMatches } from '@/features/members/public';
import { captureTyping } from '@/platform/capture-typing';
import type { Outcome } from '@/platform/outcome';
import { openCamera, Scanner } from '@/platform/scanner';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { SearchInput } from '@/ui/input';
import { Column, Group, Section, Split } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { fixed, radius, useIsDesktop } from '@/ui/theme';
import { ScanResult } from './scan-result';
import { useDesk } from './use-desk';

const RECENT_SHOWN = 10;
// A keyboard-style scanner types a whole code in less than this, so a scan starts no search.
const SEARCH_AFTER_MS = 120;
const LONGEST_NUMBER = 64;

function RecentArrivals(): ReactElement {
  const today = useToday();
  const recent = api.useQuery('get', '/api/check-ins', {}, { refetchInterval: 15_000 });
  return (
    <Section title="Recent arrivals">
      <QueryView query={recent}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="muted">Nobody has checked in yet.</Text>
          ) : (
            <Group>
              {items.slice(0, RECENT_SHOWN).map(({ id, member, at, result, reason }) => (
                <ListRow
                  key={id}
                  title={member ? fullName(member) : 'Unknown card'}
                  detail={formatWhen(at, today)}
                  leading={member && <Avatar person={member} />}
                  trailing={result === 'denied' && <Badge label={capitalise(reason ?? '')} tone="danger" />}
                  href={member ? `/manage/members/${member.id}` : undefined}
                />
              ))}
            </Group>
          )
        }
      </QueryView>
    </Section>
  );
}

export function DeskScreen({ notice }: { notice: ReactNode }): ReactElement {
  const desktop = useIsDesktop();
  const focused = useIsFocused();
  const desk = useDesk();
  const field = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [search, setSearch] = useState('');
  const [camera, setCamera] = useState<Outcome>();

  useEffect(() => {
    const timer = setTimeout(() => setSearch(text.trim()), SEARCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => (desktop && focused ? captureTyping(() => field.current?.focus()) : undefined), [desktop, focused]);

  function check(body: ScanInput): void {
    setText('');
    desk.check(body);
  }
  function submit(entered: string): void {
    // Letters alone are a name, which is picked from the matches.
    if (/^[\p{L}\s'’,.-]*$/u.test(entered)) return;
    check(entered.length > LONGEST_NUMBER ? { code: entered } : { memberNumber: entered });
  }

  const toggle = (
    <Button
      label={camera === 'ok' ? 'Stop camera' : 'Use camera'}
      icon={CameraIcon}
      onPress={async () => setCamera(camera === 'ok' ? undefined : await openCamera())}
    />
  );
  return (
    <Screen title="Front desk" wide actions={toggle}>
      {notice}
      <Split>
        <Column gap={16}>
          <SearchInput
            ref={field}
            label="Scan a card, or type a number or name"
            value={text}
            onChangeText={setText}
            onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text.trim())}
            submitBehavior="submit"
            blurOnSubmit={false}
            autoFocus={desktop}
            style={{ minHeight: 56 }}
          />
          {text !== '' && search !== '' && search.length <= LONGEST_NUMBER && (
            <MemberMatches text={search} onPick={({ memberNumber }) => check({ memberNumber })} />
          )}
          {camera && camera !== 'ok' && (
            <Banner tone="warning" text="The camera is not available. Type the member’s number or name instead." />
          )}
          <ScanResult result={desk.result} />
          {camera === 'ok' && focused && (
            <View style={styles.camera}>
              <Scanner onCode={desk.checkFromCamera} />
            </View>
          )}
        </Column>
        <RecentArrivals />
      </Split>
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: { height: 280, borderRadius: radius.card, overflow: 'hidden', backgroundColor: fixed.ink },
});
