/** The microphone permission, over expo-audio. It answers 'granted', 'denied' or 'undetermined'. */
export function createPhonePermission(audio, linking, os) {
  // Android says 'denied' of any permission that it has asked for and lacks, even after "Only this time"
  // or "Ask every time". So after a launch or a visit to its settings, it is worth asking again.
  let hasJustAsked = false;

  return {
    async check() {
      const { status } = await audio.getRecordingPermissionsAsync();
      return status === 'denied' && os === 'android' && !hasJustAsked ? 'undetermined' : status;
    },

    async request() {
      hasJustAsked = true;
      return (await audio.requestRecordingPermissionsAsync()).status;
    },

    openSettings() {
      hasJustAsked = false;
      return linking.openSettings();
    },
  };
}
