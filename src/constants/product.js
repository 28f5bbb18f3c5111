// The app and the verification server both read these, so they cannot disagree about what is sold.

/** The iOS bundle id and the Android package name. */
export const APP_ID = 'app.riffwheel.looper';

/** The one-time, non-consumable product, under the same id in both stores. */
export const PREMIUM_PRODUCT_ID = 'riffwheel_premium';
