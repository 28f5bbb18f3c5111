// The microphone permission as expo-audio reports it. iOS shows its dialog once, and Android twice.

const REFUSALS_UNTIL_BLOCKED = { ios: 1, android: 2 };

/** `allows` is the player's answer to the next dialog, and `isGranted` the switch in the system's settings. */
export function modelPermissions(os) {
  let hasAsked = false;
  let refusals = 0;
  const canAskAgain = () => refusals < REFUSALS_UNTIL_BLOCKED[os];

  const system = {
    allows: false,
    isGranted: false,
    dialogs: 0,
    settingsVisits: 0,
    openSettings: async () => system.settingsVisits++,

    getRecordingPermissionsAsync: async () => ({
      status: system.isGranted ? 'granted' : hasAsked ? 'denied' : 'undetermined',
      granted: system.isGranted,
      canAskAgain: system.isGranted || canAskAgain(),
    }),

    requestRecordingPermissionsAsync() {
      hasAsked = true;
      if (!system.isGranted && canAskAgain()) {
        system.dialogs++;
        system.isGranted = system.allows;
        if (!system.allows) refusals++;
      }
      return system.getRecordingPermissionsAsync();
    },
  };
  return system;
}
