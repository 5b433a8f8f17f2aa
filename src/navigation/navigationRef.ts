import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParamList } from './routes';

/** Navigates from outside a screen, as a tapped reminder does. */
export const navigationRef = createNavigationContainerRef<StackParamList>();
