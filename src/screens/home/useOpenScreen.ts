import { useAppNavigation } from '../routes';

type HomeDestination = 'Library' | 'Creator' | 'Device' | 'Settings' | 'Help' | 'CarSlots';

/** Beside the stack, Home can open a screen that is already in it. That goes back to the screen. */
export function useOpenScreen(): (name: HomeDestination) => void {
  const navigation = useAppNavigation();
  return (name) => navigation.navigate(name, undefined, { pop: true });
}
