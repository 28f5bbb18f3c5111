export const palette = {
  page: '#0D0F14',
  ground: '#15181F',
  card: '#1F242E',
  raised: '#29303C',
  edge: '#343C4B',
  outline: '#6B778C',
  text: '#F3F5F9',
  secondary: '#AAB4C5',
  muted: '#939DB0',
  accent: '#45ABE8',
  danger: '#F2706F',
  backdrop: '#000000B8',
};

export const stateColours = {
  empty: palette.accent,
  recording: palette.danger,
  playing: '#4FCB98',
  overdubbing: '#F0B454',
  stopped: palette.secondary,
};

export const tint = (colour) => `${colour}1F`;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const radius = { control: 12, card: 16, sheet: 24, round: 999 };

export const TOUCH_TARGET = 44;

export const type = {
  title: { fontSize: 24, fontWeight: '800', color: palette.text },
  heading: { fontSize: 18, fontWeight: '800', color: palette.text },
  figure: { fontSize: 22, fontWeight: '800', fontVariant: ['tabular-nums'], color: palette.text },
  body: { fontSize: 15, color: palette.text },
  strong: { fontSize: 15, fontWeight: '700', color: palette.text },
  paragraph: { fontSize: 15, lineHeight: 21, color: palette.secondary },
  caption: { fontSize: 13, lineHeight: 17, color: palette.secondary },
  label: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
    color: palette.muted,
  },
};

export const cardSurface = {
  backgroundColor: palette.card,
  borderColor: palette.edge,
  borderWidth: 1,
  borderRadius: radius.card,
};

export const column = { width: '100%', maxWidth: 480, alignSelf: 'center' };
export const centred = { alignItems: 'center', justifyContent: 'center' };
export const row = { flexDirection: 'row', alignItems: 'center' };
export const fill = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };
