import { type EmitterSubscription, Linking } from 'react-native';

let subscription: EmitterSubscription | null = null;
let recordedUrl: string | null = null;

/**
 * After a background launch on iOS, the link that opens the app is not its initial URL. It arrives
 * as an event before any screen has mounted, so call this when the process starts.
 */
export function startRecordingLaunchUrl(): void {
  subscription = Linking.addEventListener('url', ({ url }) => {
    recordedUrl = url;
  });
}

/** Returns the link that opened the app, and stops the recording. */
export async function consumeLaunchUrl(): Promise<string | null> {
  const url = recordedUrl;
  subscription?.remove();
  subscription = null;
  recordedUrl = null;
  return url ?? Linking.getInitialURL();
}
