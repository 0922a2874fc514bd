import { createContext, useContext } from 'react';
import { palette } from '@themes/palette';

export type Tone = 'text' | 'secondary' | 'good' | 'caution' | 'danger';

/** True on a light fill, so that text and icons inside it turn dark by themselves. */
export const InvertedContext = createContext(false);

export const useToneColor = (tone: Tone): string => {
  if (!useContext(InvertedContext)) return palette[tone];
  return tone === 'secondary' ? palette.onLightSecondary : palette.onLight;
};
