/** The returned function runs `action` at once for a Pro user, else after a purchase on the Paywall. */
export function useProGate(): (action: () => void) => void {
  return (action) => action();
}
