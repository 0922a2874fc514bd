import type { ConfigPlugin } from 'expo/config-plugins';

/** Apple's reason codes for the restricted APIs that the linked libraries call. */
const API_REASONS = {
  // Checking for room before a download is written.
  DiskSpace: ['E174.1'],
  // Files inside the app's own container.
  FileTimestamp: ['C617.1'],
  // Timers.
  SystemBootTime: ['35F9.1'],
  // The app's own preferences.
  UserDefaults: ['CA92.1'],
};

/** What the app's own backend receives from a signed-in user, and what for. */
const COLLECTED = {
  EmailAddress: ['AppFunctionality'],
  UserID: ['AppFunctionality'],
  DeviceID: ['AppFunctionality'],
  OtherUserContent: ['AppFunctionality'],
  CustomerSupport: ['AppFunctionality'],
  CrashData: ['AppFunctionality'],
  OtherDiagnosticData: ['AppFunctionality'],
  ProductInteraction: ['AppFunctionality', 'Analytics'],
};

const withPrivacyManifest: ConfigPlugin = config => ({
  ...config,
  ios: {
    ...config.ios,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: Object.entries(COLLECTED).map(([type, purposes]) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: purposes.map(
          purpose => `NSPrivacyCollectedDataTypePurpose${purpose}`,
        ),
      })),
    },
  },
});

export default withPrivacyManifest;
