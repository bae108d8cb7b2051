export const colors = {
  orange: '#FF8C00',
  gold: '#F2BB26',
  cream: '#FFF8E7',

  // Text on orange or gold is ink, since white on this orange is only 2.3:1.
  ink: '#1A1A1A',
  text: '#333333',
  quiet: '#666666',
  link: '#A85200',

  white: '#FFFFFF',
  ground: '#F6F6F6',
  chip: '#F0F0F0',
  line: '#E6E6E6',
  outline: '#C4C4C4',
  black: '#000000',

  good: '#1B7A43',
  goodGround: '#E6F7EE',
  goodOnDark: '#4ADE80',
  bad: '#C0392B',
  badGround: '#FDECEA',

  // Nearly opaque, because Android draws no blur behind it.
  frost: 'rgba(255, 255, 255, 0.9)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  clearWhite: 'rgba(255, 255, 255, 0)',
};

export const gradients = {
  brand: [colors.orange, '#FFA500', '#FF6347'],
  reward: [colors.orange, colors.white],
  fadeOut: [colors.clearWhite, colors.white],
  shimmer: [colors.clearWhite, 'rgba(255, 255, 255, 0.6)', colors.clearWhite],
};
