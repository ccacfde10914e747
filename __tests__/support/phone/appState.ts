const listeners = new Set<(state: string) => void>();

export const AppState = {
  currentState: 'active',
  addEventListener(event: string, listener: (state: string) => void) {
    if (event === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

/** Where the app really is. JavaScript hears of it only once its thread is free. */
export const system = { appState: 'active' };

export function moveApp(state: 'active' | 'inactive' | 'background'): Promise<void> {
  system.appState = state;
  return Promise.resolve().then(() => {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  });
}

export function resetAppState(): void {
  listeners.clear();
  system.appState = AppState.currentState = 'active';
}
