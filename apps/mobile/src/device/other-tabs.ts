/** A phone has one window, so nothing else writes to its storage. */
export function onOtherTabWrite(_listener: (key: string) => void): void {}
