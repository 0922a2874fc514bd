import type { FC } from 'react';

export const HomeScreen: FC = () => null;
