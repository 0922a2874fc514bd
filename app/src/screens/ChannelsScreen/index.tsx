import type { FC } from 'react';

export const LiveScreen: FC = () => null;

export const RadioScreen: FC = () => null;
