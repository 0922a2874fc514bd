import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { isValidEncoding } from '../address/options';

const XML_DECLARATION = /<\?xml[^>]*encoding\s*=\s*["']([^"']+)/;
const CHARSET = /charset\s*=\s*["']?([^\s;"']+)/i;

/** The user's setting, else what the file declares, else what the server does, else UTF-8. */
export function decoderFor(
  start: Uint8Array,
  setting: string | null,
  contentType: string | null,
): InstanceType<typeof TextDecoder> {
  const opening = new TextDecoder('latin1').decode(start.subarray(0, 1024));
  // A declaration that can be read one byte a letter is not in UTF-16, whatever it says.
  const declared = XML_DECLARATION.exec(opening)?.[1]?.replace(/^utf-16.*/i, 'utf-8');
  const labels = [setting, getBOMEncoding(start), declared, CHARSET.exec(contentType ?? '')?.[1]];
  return new TextDecoder(labels.find(label => label && isValidEncoding(label)) ?? 'utf-8');
}
