// A page can only run the vibration motor, whose buzz would end up in the take.
export const haptics = { tap() {}, stop() {} };

export const declareLanguage = (language) => (document.documentElement.lang = language);
