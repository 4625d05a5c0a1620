import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from './types';

export type AppNavigation = NativeStackNavigationProp<Routes>;

export const navigationRef = createNavigationContainerRef<Routes>();

/** The content of a sheet is outside every screen, so there only `navigate` is available. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
