/** The characters, of keys and values, that a browser's localStorage holds. */
export const QUOTA = 5 * 1024 * 1024;
