/**
 * The logo on a square tile of `size` units: a filled house-shaped speech
 * bubble, and a check mark stroked with round caps and joins.
 * `npm run icons` renders the launcher icons and launch screens from it.
 */
export const LOGO = {
  size: 100,
  tileRadius: 27,
  tileColor: '#FFFFFF',
  housePath:
    'M47.5 17.9Q50 16 52.5 17.9L79.4 38.7Q81 40 81 42V69Q81 73 77 73H47L34.3 82.6Q31 84.6 31 80.8V73H23Q19 73 19 69V42Q19 40 20.6 38.7Z',
  houseColor: '#085CA7',
  checkPath: 'M37 50L46 59L63.5 40.5',
  checkColor: '#FFC247',
  checkStrokeWidth: 7,
};

/** In dp, on the native launch screens and on the startup screen that follows them. */
export const LAUNCH_LOGO_SIZE = 96;
