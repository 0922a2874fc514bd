import type { FC } from 'react';

export const SearchScreen: FC = () => null;
