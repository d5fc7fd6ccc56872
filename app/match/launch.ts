/** Tells this run of the app from an earlier one, whose screens and params a browser's reload brings back. */
export const THIS_LAUNCH = String(Date.now());
