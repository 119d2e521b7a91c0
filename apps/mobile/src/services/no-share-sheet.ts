/** The file is there, but the system would not offer it. */
export class NoShareSheet extends Error {}
