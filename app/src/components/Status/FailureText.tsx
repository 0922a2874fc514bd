import type { FC } from 'react';
import { AppText } from '@components/Typography/AppText';

export const FailureText: FC<{ children: string | null }> = ({ children }) =>
  children ? (
    <AppText tone="danger" role="alert">
      {children}
    </AppText>
  ) : null;
