import type { FC } from 'react';

export const DetailScreen: FC = () => null;
