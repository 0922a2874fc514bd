import type { FC } from 'react';

export const PlayerScreen: FC = () => null;
