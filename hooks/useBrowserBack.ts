/** A phone's ways back all go through the navigator. */
export function useBrowserBack(_onBack: () => void, _enabled: boolean): void {}
