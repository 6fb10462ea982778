// The backend serves the browser version itself.
export const BACKEND_URL = window.location.origin;
