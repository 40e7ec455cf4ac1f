// Every colour, size and radius of the app. LOOK.md says how they are used.

export const colours = {
  ink: '#14245A',
  inkLight: '#27397A',
  muted: '#4D587A',
  well: '#E8ECF0',
  paper: '#FFFFFF',
  teal: '#27C2BF',
  sun: '#F9A03A',
  orange: '#FF8A1F',
  amber: '#FFB347',
  deepTeal: '#0A7370',
  red: '#B8232F',
  green: '#1B6E3C',
  amberWash: '#FFF1DB',
  redWash: '#FDECEE',
  greenWash: '#E4F4EA',
  tealWash: '#A9E7E5',
  cornerCircle: '#274D86',
  scrim: 'rgba(20, 36, 90, 0.7)',
} as const;

export type Colour = keyof typeof colours;

export const gradients = {
  ground: [colours.teal, colours.teal, colours.sun],
  feature: [colours.ink, colours.inkLight],
  button: [colours.orange, colours.amber],
} as const;

export const statusColours = {
  confirmed: { fill: 'deepTeal', text: 'paper' },
  rescheduled: { fill: 'amber', text: 'ink' },
  cancelled: { fill: 'red', text: 'paper' },
  attended: { fill: 'green', text: 'paper' },
  missed: { fill: 'muted', text: 'paper' },
} as const;

export const toneColours = {
  info: { fill: 'well', icon: 'ink' },
  success: { fill: 'greenWash', icon: 'green' },
  warning: { fill: 'amberWash', icon: 'ink' },
  error: { fill: 'redWash', icon: 'red' },
} as const;

export type Tone = keyof typeof toneColours;

export const space = { hair: 2, tight: 4, snug: 6, small: 8, gap: 12, card: 18, gutter: 20, section: 24 } as const;
export const radius = { bar: 4, chip: 10, control: 14, card: 18, sheet: 26, round: 999 } as const;
export const size = {
  touch: 48,
  control: 56,
  disc: 44,
  bigDisc: 64,
  column: 520,
  line: 2,
  bar: 8,
  dot: 7,
  corner: 130,
} as const;
export const iconSize = { small: 16, medium: 22, large: 32, huge: 48 } as const;
export const shadow = { boxShadow: '0 3px 8px rgba(20, 36, 90, 0.16)' } as const;
export const pressedLook = { opacity: 0.7 } as const;

/** `maxScale` caps the system's text size for what is large already, so that one long word still fits a line. */
export const textStyles = {
  title: { weight: 800, size: 24, maxScale: 1.3 },
  subtitle: { weight: 800, size: 22, maxScale: 1.25 },
  hero: { weight: 800, size: 24, maxScale: 1.5 },
  heading: { weight: 800, size: 20, maxScale: 1.6 },
  cardTitle: { weight: 800, size: 17, maxScale: 3 },
  strong: { weight: 600, size: 16, maxScale: 3 },
  body: { weight: 400, size: 16, maxScale: 3 },
  small: { weight: 400, size: 14, maxScale: 3 },
  pill: { weight: 600, size: 14, maxScale: 3 },
  label: { weight: 600, size: 14, maxScale: 1.4 },
  caps: { weight: 800, size: 13, maxScale: 1.8 },
  tab: { weight: 600, size: 13, maxScale: 1.5 },
} as const;

export type TextVariant = keyof typeof textStyles;
export const LINE_HEIGHT = 1.32;

const sizeAt = (variant: TextVariant, textScale: number) =>
  textStyles[variant].size * Math.min(textScale, textStyles[variant].maxScale);

/** For a day or a time: its cap must not leave it smaller than the appointment's title. */
export const notBelowTitle = (variant: TextVariant, textScale: number) =>
  sizeAt(variant, textScale) < sizeAt('cardTitle', textScale) ? 'cardTitle' : variant;
