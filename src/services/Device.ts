export interface Device {
  /** A BCP 47 tag, such as `en-GB`. */
  getLanguageTag: () => string;
  uses24HourClock: () => boolean;
  /** Opens the app's page in the system settings. */
  openSystemSettings: () => void;
  playConfirmationHaptic: () => void;
}
