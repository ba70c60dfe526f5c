export interface Palette {
  top: string;
  bottom: string;
  accent: string;
}

export const PALETTE_NAMES = [
  'blue',
  'rose',
  'indigo',
  'green',
  'red',
  'slate',
  'amber',
  'purple',
  'teal',
  'olive',
  'navy',
  'wine',
  'brown',
] as const;
export type PaletteName = (typeof PALETTE_NAMES)[number];

export const PALETTES: Record<PaletteName, Palette> = {
  blue: { top: '#1F6F9B', bottom: '#0B2C4D', accent: '#F8DCA0' },
  rose: { top: '#B04D6A', bottom: '#782A48', accent: '#FBD9D3' },
  indigo: { top: '#3B3F9E', bottom: '#1D1E56', accent: '#C5CEFF' },
  green: { top: '#2A7662', bottom: '#10362E', accent: '#E6F2C4' },
  red: { top: '#8E2430', bottom: '#430F1A', accent: '#F7AE92' },
  slate: { top: '#2B3442', bottom: '#111722', accent: '#EBC272' },
  amber: { top: '#A85A1E', bottom: '#5A2A10', accent: '#FFE3B0' },
  purple: { top: '#6B3A8C', bottom: '#31184A', accent: '#F0D2F7' },
  teal: { top: '#17747E', bottom: '#0A3640', accent: '#C9F2EA' },
  olive: { top: '#5C7530', bottom: '#25381A', accent: '#F6EDB4' },
  navy: { top: '#24467E', bottom: '#0E1B3C', accent: '#F6DE9C' },
  wine: { top: '#7A2552', bottom: '#380F2A', accent: '#F3CF9E' },
  brown: { top: '#6B4734', bottom: '#2F1D16', accent: '#F0D5AE' },
};
