import XIcon from 'lucide-react-native/icons/x';
import { createContext, type ReactElement, type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row } from './layout';
import { OverlayHost } from './overlay-host';
import { askFirst } from './overlay-store';
import { Text } from './text';
import { fixed, OVERLAY_SHADOW, radius, useColors, useIsDesktop } from './theme';

/** A form inside a sheet says here whether it holds unsaved typing. */
export const UnsavedContext = createContext<{ current: boolean }>({ current: false });

/** Rises from the bottom on a phone, and is a side panel on a desktop. It is open while it is rendered. */
export function Sheet({
  title,
  onClose,
  footer,
  children,
}: {
  title: string;
  onClose(): void;
  /** Stays in view below the content. */
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  const desktop = useIsDesktop();
  const { bottom } = useSafeAreaInsets();
  const unsaved = useRef(false);
  const paddingHorizontal = desktop ? 24 : 16;
  async function close(): Promise<void> {
    if (
      !unsaved.current ||
      (await askFirst({
        title: 'Discard what you entered?',
        confirm: 'Discard',
        dismiss: 'Keep editing',
        danger: true,
      }))
    )
      onClose();
  }
  return (
    <Modal
      transparent
      aria-label={title}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, desktop && { flexDirection: 'row' }]}>
        <View style={styles.outside} onStartShouldSetResponder={() => true} onResponderRelease={close} />
        <View
          style={[
            desktop ? styles.panel : styles.sheet,
            { backgroundColor: colors.background, boxShadow: OVERLAY_SHADOW },
          ]}
        >
          <Row style={styles.header}>
            <Text kind="heading" level={2} style={{ flex: 1 }}>
              {title}
            </Text>
            <IconButton label="Close" icon={XIcon} onPress={close} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              gap: 16,
              paddingHorizontal,
              paddingTop: 4,
              paddingBottom: 24 + bottom,
            }}
          >
            <UnsavedContext value={unsaved}>{children}</UnsavedContext>
          </ScrollView>
          {footer && <View style={{ paddingHorizontal, paddingTop: 8, paddingBottom: 12 + bottom }}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <OverlayHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: fixed.scrim },
  outside: { flex: 1, minHeight: 56 },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  panel: { width: 500 },
  header: { paddingLeft: 20, paddingRight: 8, paddingVertical: 12 },
});
