import { LONGEST_MESSAGE } from '@club/domain/coaching/schemas';
import { countOf } from '@club/domain/format/names';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import { http } from '@/core/api/client';
import { newId } from '@/core/new-id';
import { withId } from '@/core/url-state';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Input } from '@/ui/input';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-size';
import { TOUCH, useIsDesktop } from '@/ui/theme';
import { useDraft } from './use-draft';

const BLANK = { id: '', body: '' };
const COUNT_FROM = 200;
const TALLEST = 140;

/** The text stays until the club has it, and is sent again under the same id. */
export function Composer({ memberId }: { memberId: string }): ReactElement {
  const desktop = useIsDesktop();
  const { found, keep } = useDraft<typeof BLANK>(`message ${memberId}`);
  const [typed, setTyped] = useState<typeof BLANK>();
  const oneLine = (TOUCH * (1 + useTextScale())) / 2;
  const [height, setHeight] = useState(oneLine);
  const draft = typed ?? found ?? BLANK;
  const latest = useRef(draft);
  latest.current = draft;
  function type(body: string): void {
    const next = { id: newId(), body };
    setTyped(next);
    keep(body ? next : null);
  }
  const sending = useMutation({
    mutationFn: (body: typeof BLANK) => http.POST('/api/chats/{id}/messages', { ...withId(memberId), body }),
    // What was typed while it was on its way is the start of the next message.
    onSuccess: (_reply, sent) => {
      if (latest.current.body.startsWith(sent.body)) type(latest.current.body.slice(sent.body.length));
    },
  });
  const left = LONGEST_MESSAGE - draft.body.length;
  function send(): void {
    if (draft.body.trim() && left >= 0 && !sending.isPending) sending.mutate(draft);
  }
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing }: Partial<KeyboardEvent> = event.nativeEvent;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    send();
  }
  return (
    <Column gap={8}>
      {sending.error && <Banner tone="danger" text={`Not sent. ${sending.error.message}`} />}
      {left <= COUNT_FROM && (
        <Text kind="caption" digits tone={left < 0 ? 'danger' : 'muted'} role={left < 0 ? 'alert' : undefined}>
          {countOf(Math.abs(left), 'character')} {left < 0 ? 'too long' : 'left'}
        </Text>
      )}
      <Row style={{ alignItems: 'flex-end' }}>
        <Input
          label="Message"
          placeholder="Message"
          multiline
          value={draft.body}
          onChangeText={type}
          onKeyPress={desktop ? sendOnEnter : undefined}
          onContentSizeChange={({ nativeEvent }) => setHeight(nativeEvent.contentSize.height)}
          style={{
            flex: 1,
            minHeight: oneLine,
            height: draft.body ? Math.min(height, TALLEST) : oneLine,
            paddingVertical: 11,
          }}
        />
        <Button kind="primary" label="Send" busy={sending.isPending} onPress={send} />
      </Row>
    </Column>
  );
}
