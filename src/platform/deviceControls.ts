import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { BackHandler } from 'react-native';

import type { HapticFeedback } from './AppServices';

const KEEP_AWAKE_TAG = 'busbar';

const HAPTIC_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Haptics and keep-awake are conveniences that a device may refuse. */
function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => undefined);
}

export function playHaptic(feedback: HapticFeedback): void {
  ignoreRejection(HAPTIC_PLAYERS[feedback]());
}

export function keepScreenAwake(): () => void {
  ignoreRejection(activateKeepAwakeAsync(KEEP_AWAKE_TAG));
  return () => ignoreRejection(deactivateKeepAwake(KEEP_AWAKE_TAG));
}

export function interceptBackButton(onPress: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
