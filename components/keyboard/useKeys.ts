// iOS and Android move focus and go back by themselves. See the web twin.

export function useArrowKeys(): void {}

export function useBackKey(_onBack: () => void): void {}
