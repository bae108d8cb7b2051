export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 60;

export const radii = { tag: 4, photo: 8, card: 12, sheet: 20, control: 25, panel: 30, round: 999 };

export const shadows = {
  card: '0 2px 4px rgba(0, 0, 0, 0.06)',
  pin: '0 1px 3px rgba(0, 0, 0, 0.25)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.16)',
};
