import { useEffect, useState } from 'react';
import { Button, type ButtonProps } from '@/components/button/Button';

const DOUBLE_TAP_MS = 400;

/** Appears where the finger has just tapped, so it lets the second half of a double tap go by. */
export function GuardedButton(props: ButtonProps) {
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button pointerEvents={isArmed ? 'auto' : 'none'} {...props} />;
}
