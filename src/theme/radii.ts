export const radii = {
  small: 8,
  control: 14,
  button: 16,
  card: 18,
  sheet: 24,
  counterCard: 28,
  pill: 999,
} as const;
