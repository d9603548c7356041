import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParams } from '../screens/RootNavigator';

export type AppNavigation = NativeStackNavigationProp<RootStackParams>;

/** For screens only. A sheet is outside the stack, and takes callbacks from its screen. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
