/** The microphone would not open. `reason` is 'denied', 'noInput' or 'busy'. */
export class InputError extends Error {
  constructor(reason, cause) {
    super(`The microphone would not open: ${reason}`, { cause });
    this.reason = reason;
  }
}
