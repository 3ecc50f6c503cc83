import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { fontOf } from './text-size';
import { radius, TOUCH, useColors } from './theme';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, invalid = false, style, ...props }: InputProps): ReactElement {
  const colors = useColors();
  const look = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: invalid ? colors.danger : colors.border,
  };
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={colors.muted}
      {...props}
      style={[fontOf('body'), styles.input, look, props.multiline && styles.tall, style]}
    />
  );
}

export function SearchInput(props: InputProps): ReactElement {
  return (
    <View style={{ justifyContent: 'center' }}>
      <Input
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        placeholder={props.label}
        {...props}
        style={[{ paddingLeft: 44 }, props.style]}
      />
      <View style={styles.glass}>
        <SearchIcon size={20} color={useColors().muted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH,
    minWidth: 0,
    borderWidth: 1,
    borderRadius: radius.control,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  tall: { minHeight: 112, textAlignVertical: 'top' },
  glass: { position: 'absolute', left: 14, pointerEvents: 'none' },
});
