/** Reports the key of whatever another tab stores or removes. */
export function onOtherTabWrite(listener: (key: string) => void): void {
  addEventListener('storage', ({ key }) => key && listener(key));
}
