/**
 * A tap this soon after another, and this near to it, is taken for a slip: the
 * finger was already on its way before the screen changed under it.
 */
export const SECOND_TAP = { withinMs: 670, withinPoints: 22 };
