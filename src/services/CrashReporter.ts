export interface CrashReporter {
  setCollectionEnabled: (isEnabled: boolean) => Promise<void>;
  deleteUnsentReports: () => Promise<void>;
  /** Logs a non-fatal error, and reports it while collection is enabled. Never throws. */
  recordError: (error: unknown) => void;
}
