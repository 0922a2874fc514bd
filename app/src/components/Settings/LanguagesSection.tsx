import type { FC } from 'react';

export const LanguagesSection: FC = () => null;
