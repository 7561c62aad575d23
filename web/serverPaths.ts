/** The API and the admin console share the origin, and are not part of this app. */
export const SERVER_PATHS = /^\/(api|admin)([/?]|$)/;
