/** The mark, on a 100 by 100 grid: a card whose right edge is the rough "deckle" edge of handmade paper. */
export const LOGO_PATHS = {
  card: 'M13 24H87l2.6 3.6-1.8 4.2 3.4 4.6-2.2 3.8 1.2 4.4-2.8 4 3.8 5-1.6 4.2 1.4 3.6-3.2 4.8 2.2 4.6L87.4 76H13a5 5 0 0 1-5-5V29a5 5 0 0 1 5-5Z',
  lines:
    'M21.5 52h38a2.5 2.5 0 0 1 0 5h-38a2.5 2.5 0 0 1 0-5ZM20.75 62h24a1.75 1.75 0 0 1 0 3.5h-24a1.75 1.75 0 0 1 0-3.5Z',
  dot: 'M19 39.5a6 6 0 1 0 12 0a6 6 0 1 0-12 0Z',
};

export const LOGO_TRANSFORM = 'rotate(-8 50 50)';
