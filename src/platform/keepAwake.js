import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// A browser on low battery refuses, as does Android with no activity, and the looper works the same.
export const keepAwake = (isOn) =>
  Promise.allSettled([isOn ? activateKeepAwakeAsync() : deactivateKeepAwake()]);
