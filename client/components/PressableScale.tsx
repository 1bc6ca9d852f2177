import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { type HapticFeedback, playHaptic } from "@/lib/haptics";

const PRESSED_SCALE = 0.97;
const PRESS_SPRING = { damping: 15, stiffness: 320, mass: 0.4 };

const SpringPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<
  PressableProps,
  "style" | "onPressIn" | "onPressOut"
> {
  style?: StyleProp<ViewStyle>;
  haptic?: HapticFeedback;
}

/** The base of every control: a button that shrinks while pressed. */
export function PressableScale({
  style,
  haptic,
  onPress,
  ...pressableProps
}: PressableScaleProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  function handlePress(event: GestureResponderEvent) {
    if (haptic) playHaptic(haptic);
    onPress?.(event);
  }

  return (
    <SpringPressable
      role="button"
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}
