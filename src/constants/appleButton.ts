/** Apple allows its button only in black or white, whatever the theme. */
export const APPLE_BUTTON = {
  light: { fill: '#000000', ink: '#FFFFFF' },
  dark: { fill: '#FFFFFF', ink: '#000000' },
};
