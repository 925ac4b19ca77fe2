/** `npm run dev` sets the address. The browser tests serve the app from the API's own origin. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL || window.location.origin;
