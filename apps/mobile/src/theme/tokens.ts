export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const RADII = { control: 12, card: 16, sheet: 24, full: 999 } as const;

export const SCREEN_PADDING = SPACING.lg;
export const CONTROL_HEIGHT = 50;
export const MIN_TOUCH_SIZE = 44;
/** Keeps forms, lists and sheets readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 220;
/** The largest system font scale that interface text follows. */
export const MAX_FONT_SCALE = 1.6;

/** A font loaded at run time has one weight, so a face is chosen by `fontFamily` alone. */
export const FONTS = {
  sans: 'Inter_400Regular',
  sansMedium: 'Inter_500Medium',
  sansSemiBold: 'Inter_600SemiBold',
  sansBold: 'Inter_700Bold',
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifSemiBold: 'Literata_600SemiBold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.sansBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.7 },
  headline: { fontFamily: FONTS.sansSemiBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  title: { fontFamily: FONTS.sansSemiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subtitle: { fontFamily: FONTS.sansSemiBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.sans, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.sansSemiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.sans, fontSize: 14, lineHeight: 20 },
  labelMedium: { fontFamily: FONTS.sansMedium, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: FONTS.sansSemiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.sans, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.sansSemiBold, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONTS.sansSemiBold, fontSize: 11, lineHeight: 14 },
  serifDisplay: { fontFamily: FONTS.serifSemiBold, fontSize: 32, lineHeight: 44 },
  serifHeadline: { fontFamily: FONTS.serifSemiBold, fontSize: 24, lineHeight: 33 },
  serifTitle: { fontFamily: FONTS.serifSemiBold, fontSize: 18, lineHeight: 25 },
  quote: { fontFamily: FONTS.serifItalic, fontSize: 16, lineHeight: 24 },
} as const;
export type TextVariant = keyof typeof TEXT_STYLES;
