import * as Haptics from "expo-haptics";

export type HapticFeedback = "light" | "medium" | "success";

export function playHaptic(feedback: HapticFeedback): void {
  if (feedback === "success") {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    return;
  }
  const { Light, Medium } = Haptics.ImpactFeedbackStyle;
  void Haptics.impactAsync(feedback === "light" ? Light : Medium);
}
