import { observable } from '@utils/observable';

export const inPictureInPicture = observable(false);

let enter: (() => Promise<unknown>) | null = null;

/** For the surface that shows the picture, until the returned function is called. */
export const offerPictureInPicture = (start: () => Promise<unknown>): (() => void) => {
  enter = start;
  return () => {
    if (enter === start) {
      enter = null;
    }
  };
};

/** False when the system refuses, as it does where the user has switched it off. */
export const enterPictureInPicture = async (): Promise<boolean> => {
  try {
    await enter?.();
    return enter !== null;
  } catch {
    return false;
  }
};
