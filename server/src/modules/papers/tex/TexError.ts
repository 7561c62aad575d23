/** TeX that cannot be rendered. The message is written for the author. */
export class TexError extends Error {}
