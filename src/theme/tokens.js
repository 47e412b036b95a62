export const spacing = { xs: 4, sm: 8, gap: 12, gutter: 16, lg: 24 };

export const radius = {
  card: 20,
  option: 16,
  button: 14,
  field: 12,
  sheet: 24,
  pill: 999,
};

export const size = { control: 52, touchTarget: 48, contentMaxWidth: 640 };

const MEDIUM = '500';
const BOLD = '700';

export const typography = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: BOLD },
  title: { fontSize: 26, lineHeight: 32, fontWeight: BOLD },
  heading: { fontSize: 22, lineHeight: 29, fontWeight: BOLD },
  subheading: { fontSize: 18, lineHeight: 25, fontWeight: MEDIUM },
  cardTitle: { fontSize: 17, lineHeight: 22, fontWeight: BOLD },
  option: { fontSize: 17, lineHeight: 22 },
  optionStrong: { fontSize: 17, lineHeight: 22, fontWeight: MEDIUM },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: MEDIUM },
  button: { fontSize: 16, lineHeight: 22, fontWeight: BOLD },
  caption: { fontSize: 14, lineHeight: 19 },
  captionStrong: { fontSize: 14, lineHeight: 19, fontWeight: MEDIUM },
  label: { fontSize: 14, lineHeight: 19, fontWeight: BOLD },
  pill: { fontSize: 13, lineHeight: 18, fontWeight: MEDIUM },
};

/** The largest variants stop growing here, or long words would break in two. */
export const MAX_FONT_SCALES = { display: 1.6, title: 1.6, heading: 1.6 };

/** The font scale limit of headers, which do not scroll out of the way. */
export const HEADER_MAX_FONT_SCALE = 1.3;
