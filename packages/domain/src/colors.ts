/** Colors of categories, tasks, notes and note folders. Records store the `light` value. */
export const RECORD_COLORS = {
  blue: { light: '#2557D6', dark: '#5B87FF' },
  sky: { light: '#0B6BB3', dark: '#4DB0FF' },
  teal: { light: '#2E8A86', dark: '#4FB8B2' },
  green: { light: '#15804F', dark: '#3DBE86' },
  olive: { light: '#6F8A3A', dark: '#9DB85C' },
  yellow: { light: '#A8761F', dark: '#E0B24E' },
  orange: { light: '#C0654A', dark: '#E08A6E' },
  red: { light: '#B3432E', dark: '#EE8A72' },
  pink: { light: '#B0507A', dark: '#E07EA6' },
  violet: { light: '#6C5BB0', dark: '#9A8CE0' },
  gray: { light: '#5B6B7C', dark: '#93A3B4' },
} as const;

export type RecordColorName = keyof typeof RECORD_COLORS;
