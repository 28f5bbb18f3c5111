import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// A page can only run the vibration motor, whose buzz would end up in the take.
export const haptics = { tap() {}, stop() {} };

// A browser may refuse, as on low battery, and the looper works the same.
export const keepAwake = (isOn) =>
  Promise.allSettled([isOn ? activateKeepAwakeAsync() : deactivateKeepAwake()]);

export const declareLanguage = (language) => (document.documentElement.lang = language);
