import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** Whatever can be tapped. It shows that it is hovered and pressed. */
export function Press({ role = 'button', style, onPress, ...props }: Props): ReactElement {
  // On the web Pressable ignores Enter on a link that is not an anchor, and the space bar on all but buttons.
  const keyboard = role !== 'button' && {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      if (event.key !== (role === 'link' ? 'Enter' : ' ') || props.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...keyboard}
      {...props}
      style={({ pressed, hovered }) => [style, hovered && { filter: 'brightness(0.96)' }, pressed && { opacity: 0.7 }]}
    />
  );
}
