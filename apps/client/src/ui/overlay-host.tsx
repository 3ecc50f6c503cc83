import { type ReactElement, useEffect, useId, useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Input } from './input';
import { Card, Column, Row } from './layout';
import { type Question, type Toast, useOverlays } from './overlay-store';
import { Press } from './press';
import { Text } from './text';
import { fixed, OVERLAY_SHADOW, radius, TOUCH } from './theme';

const TOAST_MS = 4000;
const TOAST_WITH_ACTION_MS = 10_000;

function Dialog({
  title,
  message,
  details = [],
  confirm,
  dismiss = 'Go back',
  danger,
  input,
  answer,
}: Question & { answer(text: string | undefined): void }): ReactElement {
  const [text, setText] = useState('');
  const incomplete = input !== undefined && text.trim() === '';
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(undefined)}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Card gap={16} style={styles.dialog}>
          <Text kind="heading" level={2} style={{ flexShrink: 0 }}>
            {title}
          </Text>
          <ScrollView tabIndex={details.length > 0 ? 0 : -1} contentContainerStyle={{ gap: 8 }}>
            {message && <Text>{message}</Text>}
            {details.length > 0 && (
              <Text kind="detail" tone="muted">
                {details.join('\n')}
              </Text>
            )}
          </ScrollView>
          {input && (
            <Input label={input} placeholder={input} value={text} onChangeText={setText} maxLength={200} autoFocus />
          )}
          <Column gap={8}>
            <Button
              label={incomplete ? `Enter a ${input.toLowerCase()} first` : confirm}
              kind={danger ? 'danger' : 'primary'}
              disabled={incomplete}
              onPress={() => answer(text.trim())}
            />
            <Button label={dismiss} kind="quiet" onPress={() => answer(undefined)} />
          </Column>
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function ToastView({ title, text, action }: Toast): ReactElement {
  const { top } = useSafeAreaInsets();
  const act = (): void => {
    useOverlays.setState({ toast: undefined });
    action?.onPress();
  };
  return (
    <View style={[styles.toastLane, { top: top + 8 }]}>
      <Row role="alert" style={styles.toast}>
        <Column style={{ flexShrink: 1, paddingVertical: 12, pointerEvents: 'none' }}>
          {title && (
            <Text kind="label" style={{ color: fixed.onGreen }}>
              {title}
            </Text>
          )}
          <Text kind="detail" numberOfLines={3} style={{ color: fixed.onGreen }}>
            {text}
          </Text>
        </Column>
        {action && (
          <Press onPress={act} style={styles.toastAction}>
            <Text kind="label" style={{ color: fixed.accent }}>
              {action.label}
            </Text>
          </Press>
        )}
      </Row>
    </View>
  );
}

/** Shows the dialog and the toast, unless a sheet opened later does. */
export function OverlayHost(): ReactElement | null {
  const id = useId();
  const { question, toast: shown, hosts } = useOverlays();
  const onTop = hosts.at(-1) === id;
  useEffect(() => {
    useOverlays.setState((state) => ({ hosts: [...state.hosts, id] }));
    return () => useOverlays.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
  }, [id]);
  useEffect(() => {
    if (!shown || !onTop) return;
    const timer = setTimeout(
      () => useOverlays.setState({ toast: undefined }),
      shown.action ? TOAST_WITH_ACTION_MS : TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [shown, onTop]);
  if (!onTop) return null;
  return (
    <>
      {question && <Dialog key={question.title} {...question} />}
      {shown && <ToastView {...shown} />}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    backgroundColor: fixed.scrim,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
  },
  dialog: { width: '100%', maxWidth: 440, maxHeight: '85%', padding: 24, boxShadow: OVERLAY_SHADOW },
  toastLane: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: 16,
    borderRadius: radius.card,
    backgroundColor: fixed.green,
    boxShadow: OVERLAY_SHADOW,
    pointerEvents: 'box-none',
  },
  toastAction: { minHeight: TOUCH, justifyContent: 'center', paddingLeft: 8 },
});
