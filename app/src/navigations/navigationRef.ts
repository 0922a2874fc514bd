import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from './types';

/** For navigation that no screen starts, such as a video sent from a phone. */
export const navigationRef = createNavigationContainerRef<StackParams>();
