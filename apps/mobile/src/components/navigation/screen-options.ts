import { colors } from '@/styles/tokens';

/** Each screen draws its own header. */
export const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };
