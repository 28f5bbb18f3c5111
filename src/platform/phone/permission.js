const answerOf = ({ granted, canAskAgain }) =>
  granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';

/** The microphone permission, over expo-audio. 'denied' means that only the system's settings can help. */
export function createPhonePermission(audio, linking, os) {
  // Android only repeats what the last request found, even after "Ask every time" is chosen in its
  // settings. So a refusal from an earlier launch, or from before a visit there, is worth asking again.
  let hasJustAsked = false;

  return {
    async check() {
      const answer = answerOf(await audio.getRecordingPermissionsAsync());
      return answer === 'denied' && os === 'android' && !hasJustAsked ? 'undetermined' : answer;
    },

    async request() {
      hasJustAsked = true;
      return answerOf(await audio.requestRecordingPermissionsAsync());
    },

    openSettings() {
      hasJustAsked = false;
      return linking.openSettings();
    },
  };
}
