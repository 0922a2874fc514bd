import type { FC } from 'react';

export const GuideScreen: FC = () => null;
