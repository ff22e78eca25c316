/* global process */

/** The server's address. The build checks it and writes it in: see babel.config.js. */
export const API_URL = process.env.API_URL;
