import {useUnlockGate} from '@hooks/useUnlockGate';
import {useStackNavigation} from '@navigation/navigationHooks';

export function useOpenImport(): () => void {
  const navigation = useStackNavigation();
  const runWhenUnlocked = useUnlockGate();
  return () => runWhenUnlocked(() => navigation.navigate('Import'));
}
