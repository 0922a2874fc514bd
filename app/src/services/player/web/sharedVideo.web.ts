import { inPictureInPicture } from '../pictureInPicture';

let video: HTMLVideoElement | null = null;
let shelf: HTMLElement | null = null;

/** The page's one video element. It moves between screens, so its stream is never reopened. */
export const sharedVideo = (): HTMLVideoElement => {
  if (!video) {
    video = document.createElement('video');
    // Without it, a plain file is fetched with the provider's cookies.
    video.crossOrigin = 'anonymous';
    video.playsInline = true;
    video.disableRemotePlayback = true;
    video.style.cssText = 'position:absolute;inset:0;width:100%;height:100%;object-fit:contain';
    video.addEventListener('enterpictureinpicture', () => inPictureInPicture.set(true));
    video.addEventListener('leavepictureinpicture', () => inPictureInPicture.set(false));
    shelveVideo();
  }
  return video;
};

/** Keeps the element in the page while no screen shows it: taking it out would pause it. */
export const shelveVideo = (): void => {
  shelf ??= document.body.appendChild(
    Object.assign(document.createElement('div'), { hidden: true }),
  );
  shelf.appendChild(sharedVideo());
};

/** A browser would leave picture-in-picture open, with nothing in it. */
export const closeSmallWindow = (): void => {
  if (document.pictureInPictureElement) document.exitPictureInPicture().catch(() => null);
};
