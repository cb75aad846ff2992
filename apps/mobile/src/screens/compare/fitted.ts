/** Text props that shrink an amount to fit its column, rather than break it between digits. */
export const fitted = (text: string): object =>
  /\d/.test(text) ? { numberOfLines: 1, adjustsFontSizeToFit: true } : {};
