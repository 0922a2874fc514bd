import { encode } from 'jpeg-js';
import genMatrix from 'react-native-qrcode-svg/src/genMatrix';

const [WIDTH, HEIGHT] = [480, 640];
const QUIET_MODULES = 3;
const [DARK, LIGHT] = [45, 215];
const SUBPIXELS = [0.25, 0.75].flatMap(x => [0.25, 0.75].map(y => [x, y]));

/** A JPEG, in base64, of the code that the TV draws: askew and grainy, in a dark room. */
export const photographQrCode = (text: string, { moduleSize = 6, degrees = 12 } = {}) => {
  const modules: number[][] = genMatrix(text, 'M');
  const half = modules.length / 2;
  const [cos, sin] = [Math.cos, Math.sin].map(part => part((degrees * Math.PI) / 180));
  const shadeAt = (x: number, y: number) => {
    const [across, down] = [(x * cos + y * sin) / moduleSize, (y * cos - x * sin) / moduleSize];
    const onCard = Math.max(Math.abs(across), Math.abs(down)) < half + QUIET_MODULES;
    return onCard && !modules[Math.floor(down + half)]?.[Math.floor(across + half)] ? LIGHT : DARK;
  };
  const data = Buffer.alloc(WIDTH * HEIGHT * 4);
  for (let at = 0; at < WIDTH * HEIGHT; at++) {
    const [x, y] = [(at % WIDTH) - WIDTH / 2, Math.floor(at / WIDTH) - HEIGHT / 2];
    const light = SUBPIXELS.reduce((sum, [dx, dy]) => sum + shadeAt(x + dx, y + dy), 0);
    const grain = ((at * 7919) % 13) - 6;
    data.fill(light / SUBPIXELS.length + grain, at * 4, at * 4 + 4);
  }
  return encode({ data, width: WIDTH, height: HEIGHT }, 70).data.toString('base64');
};
