import type { FC } from 'react';

export const AccountSection: FC = () => null;
