import type { User } from '@services/account/session';
import type { RootState } from '..';

export const selectUser = (state: RootState): User | null => state.account.user;
