// Where the public pages are. The server sends them and the built owner center from one origin, so
// VITE_SITE_URL is needed only under Vite's own server.
export const SITE_URL = import.meta.env.VITE_SITE_URL ?? window.location.origin;
