import { instantAt, type Instant } from '@brickbid/domain/time';

export interface Timer {
  rung: Promise<void>;
  cancel: () => void;
}

/** The market's time. It follows real time unless a test or the stand-in holds it. */
export class Clock {
  #heldAt: number | undefined;
  readonly #timers = new Map<() => void, number>();

  now(): Instant {
    return instantAt(this.#epochMs());
  }

  hold(at: Instant): void {
    this.#heldAt = Date.parse(at);
    for (const [ring, due] of this.#timers) if (due <= this.#heldAt) ring();
  }

  /** Rings when `ms` have passed, in real time or by moving the clock. */
  timer(ms: number): Timer {
    let cancel = () => {};
    const rung = new Promise<void>((resolve) => {
      const ring = () => {
        cancel();
        resolve();
      };
      const timeout = setTimeout(ring, ms).unref();
      this.#timers.set(ring, this.#epochMs() + ms);
      cancel = () => {
        clearTimeout(timeout);
        this.#timers.delete(ring);
      };
    });
    return { rung, cancel };
  }

  /** The work's result, or undefined if it takes longer than `ms`. The work itself goes on. */
  async within<T>(ms: number, work: Promise<T>): Promise<T | undefined> {
    const timer = this.timer(ms);
    return Promise.race([work, timer.rung.then(() => undefined)]).finally(timer.cancel);
  }

  #epochMs(): number {
    return this.#heldAt ?? Date.now();
  }
}
