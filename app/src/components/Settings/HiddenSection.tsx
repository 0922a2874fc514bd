import type { FC } from 'react';

export const HiddenSection: FC = () => null;
