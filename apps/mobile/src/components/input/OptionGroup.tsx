import { View, type ViewProps } from '@tamagui/core';
import { Fragment, type KeyboardEvent, type ReactNode } from 'react';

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

/** What makes a control one of the group's. */
interface Control {
  role: 'radio' | 'tab';
  onPress: () => void;
}

type OptionGroupProps<Value, Shown> = Omit<ViewProps, 'children' | 'onChange'> &
  ChoiceProps<Value, Shown> & {
    tabs?: boolean;
    children: (option: Shown, control: Control, chosen: boolean) => ReactNode;
  };

/** Radios or tabs, each drawn by `children`. A browser's arrow keys move between them. */
export function OptionGroup<Value, Shown extends Option<Value>>({
  label,
  options,
  value,
  onChange,
  tabs,
  children: draw,
  ...layout
}: OptionGroupProps<Value, Shown>) {
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      flexDirection="row"
      onKeyDown={chooseByArrow}
      {...layout}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const state = tabs
          ? ({ role: 'tab', 'aria-selected': chosen } as const)
          : ({ role: 'radio', 'aria-checked': chosen } as const);
        const control = { ...state, onPress: () => onChange(option.value) };
        return <Fragment key={String(option.value)}>{draw(option, control, chosen)}</Fragment>;
      })}
    </View>
  );
}
