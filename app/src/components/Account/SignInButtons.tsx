import type { FC } from 'react';

export const SignInButtons: FC = () => null;
