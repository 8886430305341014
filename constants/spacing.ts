export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { chip: 5, cell: 10, input: 12, card: 16, sheet: 24, round: 999 } as const;

export const GUTTER = SPACING.lg;
export const MAX_CONTENT_WIDTH = 700;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 62;
