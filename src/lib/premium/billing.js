// Billing is what the app needs from a store. A purchase is `{ store, receipt }`, plus whatever
// the adapter needs to finish it.
//
//   getPrice()            the price as the store words it
//   buy()                 the paid purchase, or the one already owned
//   restore()             the account's purchase or null; may ask the player to sign in
//   currentPurchase()     the purchase this device knows of or null; never prompts
//   finish(purchase)      tells the store that Premium was delivered
//   onPurchase(listener)  reports each purchase as it is paid for, also long after buy() ended
//
// All but onPurchase return a promise, which rejects with a BillingError.

export class BillingError extends Error {
  /** `reason` is 'cancelled', 'pending', 'declined', 'offline' or 'noStore'. */
  constructor(reason, options) {
    super(`The store did not complete the request: ${reason}`, options);
    this.name = 'BillingError';
    this.reason = reason;
  }
}
