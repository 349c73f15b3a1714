import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's back button while `isEnabled`. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (isEnabled && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handlePress();
        return true;
      });
      return () => subscription.remove();
    }
  }, [isEnabled]);
}
