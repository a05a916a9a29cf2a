import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Linking } from 'react-native';
import { getLocales, uses24HourClock } from 'react-native-localize';
import type { Device } from '../services/Device';

export const nativeDevice: Device = {
  getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en',
  uses24HourClock,
  openSystemSettings: () => void Linking.openSettings(),
  playConfirmationHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
};
