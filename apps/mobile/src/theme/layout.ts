export const spacing = { xxs: 2, xs: 6, sm: 10, md: 16, lg: 20, xl: 24 } as const;

export const radii = {
  checkbox: 7,
  control: 14,
  tile: 16,
  card: 22,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, button: 50, field: 54, tabBar: 64, icon: 20 } as const;

export const shadows = { floating: { boxShadow: "0 6px 20px rgba(23, 35, 56, 0.14)" } } as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;
