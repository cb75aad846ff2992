import { colors } from '@/styles/tokens';

export interface FillProps {
  /** How much of the track is behind the order, from 0 to 100. */
  percent: number;
}

export const FILL_STYLE = { height: '100%', backgroundColor: colors.brand } as const;
