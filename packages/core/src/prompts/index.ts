// An entry point of its own, so that only the screens that show prompts load the library.
export * from './library';
export * from './offers';
