import { router, useFocusEffect } from 'expo-router';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View, type ViewStyle } from 'react-native';
import { setTitle } from '@/platform/host';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { useIsCramped } from './text-size';
import { useColors, useIsDesktop } from './theme';

interface Props {
  title: string;
  eyebrow?: string;
  /** Where Back leads when the screen was opened directly. A tab's first screen has none. */
  back?: string;
  /** The sidebar leads to this screen, so a desktop needs no Back. */
  inSidebar?: boolean;
  actions?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a PagedList. */
  fill?: boolean;
  wide?: boolean;
  children: ReactNode;
}

export function goBack(fallback: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function Screen({
  title,
  eyebrow,
  back,
  inSidebar,
  actions,
  footer,
  fill,
  wide,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const desktop = useIsDesktop();
  const cramped = useIsCramped();
  useFocusEffect(useCallback(() => setTitle(title), [title]));
  const column: ViewStyle = {
    width: '100%',
    maxWidth: wide ? 1400 : 760,
    alignSelf: desktop ? 'flex-start' : 'center',
    paddingHorizontal: desktop ? 32 : 16,
  };
  const showBack = back !== undefined && !(desktop && inSidebar);
  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <Row wrap={cramped} style={[column, { paddingTop: desktop ? 24 : 8, paddingBottom: 12, minHeight: 68 }]}>
        {showBack && (
          <View style={{ marginLeft: -12, marginRight: -4 }}>
            <IconButton label="Back" icon={ChevronLeftIcon} onPress={() => goBack(back)} />
          </View>
        )}
        <Column grow style={cramped && { minWidth: '65%' }}>
          {eyebrow && (
            <Text kind="caption" tone="muted">
              {eyebrow}
            </Text>
          )}
          <Text kind={showBack && !desktop ? 'heading' : 'title'} level={1} maxFontSizeMultiplier={1.7}>
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
      {fill ? (
        <Column grow gap={8} style={column}>
          {children}
        </Column>
      ) : (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={{ outlineOffset: -2 }}>
          <Column gap={24} style={[column, { paddingBottom: 32 }]}>
            {children}
            {desktop && footer && (
              <Column gap={8} style={{ maxWidth: 360 }}>
                {footer}
              </Column>
            )}
          </Column>
        </ScrollView>
      )}
      {!desktop && footer && (
        <Column gap={8} style={[column, { paddingVertical: 12 }]}>
          {footer}
        </Column>
      )}
    </KeyboardAvoidingView>
  );
}
