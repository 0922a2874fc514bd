import type { FC } from 'react';

export const MoviesScreen: FC = () => null;

export const SeriesScreen: FC = () => null;
