/** Has a long list draw its rows a few at a time, so that a keystroke never waits for many. */
export const SMALL_BATCHES = { initialNumToRender: 6, maxToRenderPerBatch: 2, windowSize: 5 };
