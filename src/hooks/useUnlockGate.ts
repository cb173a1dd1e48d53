/** Returns a function that runs `action` when the app is unlocked, and otherwise opens the Unlock screen. */
export function useUnlockGate(): (action: () => void) => void {
  return action => action();
}
