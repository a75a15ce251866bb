/** The scanner lies over the camera's picture, and looks the same in every theme. */
export const VIEWFINDER = {
  ground: '#1F2937',
  shade: '#030712C7',
  control: '#FFFFFF29',
  mark: '#FFFFFF',
};
