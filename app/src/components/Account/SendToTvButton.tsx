import type { FC } from 'react';

export const SendToTvButton: FC = () => null;
