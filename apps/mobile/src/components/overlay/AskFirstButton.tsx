import { useState } from 'react';

import { Button, type ButtonProps } from '../button/Button';
import { Dialog, type DialogProps } from './Dialog';

type AskFirstButtonProps = Pick<ButtonProps, 'variant' | 'icon'> &
  Omit<DialogProps, 'open' | 'onClose' | 'loading' | 'error'> & {
    label: string;
    /** The write that confirming starts. The dialog shows its progress and its failure. */
    write?: { isPending: boolean; error: Error | null; reset: () => void };
  };

/** A button whose action needs a yes. The action's success is expected to take it off the screen. */
export function AskFirstButton({ label, variant, icon, write, ...dialog }: AskFirstButtonProps) {
  const [asking, setAsking] = useState(false);
  function close() {
    setAsking(false);
    write?.reset();
  }

  return (
    <>
      <Button variant={variant} icon={icon} onPress={() => setAsking(true)}>
        {label}
      </Button>
      <Dialog
        {...dialog}
        open={asking}
        loading={write?.isPending}
        error={write?.error?.message}
        onClose={close}
      />
    </>
  );
}
