/** A phone runs one copy of the app. */
export function onWriteByOtherTab(_key: string, _handler: () => void): void {}
