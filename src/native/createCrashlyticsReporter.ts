import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../services/CrashReporter';

export function createCrashlyticsReporter(): CrashReporter {
  // A build without Firebase configuration files has no Firebase app.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return {
    async setCollectionEnabled(isEnabled) {
      if (crashlytics) {
        await setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
      }
    },
    async deleteUnsentReports() {
      if (crashlytics) {
        await deleteUnsentReports(crashlytics);
      }
    },
    recordError(error) {
      console.warn(error);
      if (crashlytics?.isCrashlyticsCollectionEnabled) {
        recordError(
          crashlytics,
          error instanceof Error ? error : new Error(`a value of type ${typeof error} was thrown`),
        );
      }
    },
  };
}
