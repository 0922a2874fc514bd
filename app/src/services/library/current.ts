import type { Library } from '@iptv-player/library';

let current: Library | null = null;

export const setLibrary = (library: Library): void => {
  current = library;
};

/** For code that can also run before start-up has finished, such as the crash handler. */
export const libraryIfOpen = (): Library | null => current;

export const getLibrary = (): Library => {
  if (current === null) {
    throw new Error('The library is not open: wait for startLibrary().');
  }
  return current;
};
