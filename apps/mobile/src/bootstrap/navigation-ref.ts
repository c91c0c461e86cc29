import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParamList } from '../platform/navigation.types';

/** For navigation that starts outside a screen. */
export const navigationRef = createNavigationContainerRef<RootParamList>();
