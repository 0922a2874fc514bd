import { useLayoutEffect, useRef, type ReactElement } from 'react';

import { offerPictureInPicture } from '@services/player/pictureInPicture';
import { sharedVideo, shelveVideo } from '@services/player/web/sharedVideo.web';

export const Output = (): ReactElement => {
  const frame = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const holder = frame.current;
    const video = sharedVideo();
    holder?.appendChild(video);
    const withdraw = offerPictureInPicture(() => video.requestPictureInPicture());
    return () => {
      withdraw();
      if (video.parentElement === holder) {
        shelveVideo();
      }
    };
  }, []);

  return <div ref={frame} />;
};
