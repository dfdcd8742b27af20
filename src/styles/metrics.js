export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };

export const sizes = { touchTarget: 48, contentMaxWidth: 640, dialogMaxWidth: 400 };
