import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED = { opacity: 0.6 };

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped. It shows the press, and answers to the space bar in any role. */
export function Touchable({ role = 'button', style, onPress, ...props }: Props): ReactNode {
  function pressOnSpace(event: { nativeEvent: { key: string }; preventDefault: () => void }): void {
    if (event.nativeEvent.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => onPress()}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [style, pressed && PRESSED]}
    />
  );
}
