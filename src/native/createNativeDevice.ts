import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Linking } from 'react-native';
import { getLocales, uses24HourClock } from 'react-native-localize';
import type { CrashReporter } from '../services/CrashReporter';
import type { Device } from '../services/Device';

export function createNativeDevice(recordError: CrashReporter['recordError']): Device {
  return {
    getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en',
    uses24HourClock,
    openSystemSettings: () => void Linking.openSettings().catch(recordError),
    playConfirmationHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(recordError),
  };
}
