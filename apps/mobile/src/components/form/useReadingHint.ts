import { useFormField } from './useFormField';

/** Says how a typed number was read, unless that is just what was typed. */
export function useReadingHint(name: string, read: (typed: string) => string | undefined) {
  const typed = useFormField<string>(name).value;
  const reading = read(typed);
  return reading === undefined || reading === typed.trim() ? undefined : `Read as ${reading}`;
}
