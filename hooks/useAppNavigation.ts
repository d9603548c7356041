import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { RootStackParams } from '../screens/RootNavigator';

export type AppNavigation = NativeStackNavigationProp<RootStackParams>;

/**
 * For screens only: a sheet is outside the stack, and takes callbacks from its screen.
 *
 * `replace`, `popTo` and `goBack` act on whichever screen is on top. They often follow a save, so
 * they do nothing if the user has left this screen in the meantime.
 */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<AppNavigation>();
  return useMemo(
    () => ({
      ...navigation,
      replace: (...args) => navigation.isFocused() && navigation.replace(...args),
      popTo: (...args) => navigation.isFocused() && navigation.popTo(...args),
      goBack: () => navigation.isFocused() && navigation.goBack(),
    }),
    [navigation],
  );
}
