import { View, type ViewProps } from '@tamagui/core';
import type { KeyboardEvent } from 'react';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** What every one-of-several control takes. */
export interface ChoiceProps<Value, Shown = Option<Value>> {
  label: string;
  options: readonly Shown[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function chooseByArrow(event: KeyboardEvent) {
  const step = ARROW_STEPS[event.key];
  if (!step) return;
  event.preventDefault();
  const options = [...event.currentTarget.querySelectorAll<HTMLElement>('button:not([aria-disabled])')];
  const next = options.at((options.indexOf(event.target as HTMLElement) + step) % options.length);
  next?.focus();
  next?.click();
}

/** Holds radios or tabs, and lets a browser's arrow keys move between them. */
export function OptionGroup({ label, ...props }: ViewProps & { label: string }) {
  return (
    <View role="radiogroup" aria-label={label} flexDirection="row" onKeyDown={chooseByArrow} {...props} />
  );
}
