import type { FC } from 'react';

export const PrivacySection: FC = () => null;
