/** The colours of LOOK.md that server-rendered pages and images use. */
export const LIGHT_COLORS = {
  background: '#F6F2E9',
  surface: '#FFFDF8',
  border: '#E2DCCD',
  text: '#18241F',
  textMuted: '#56625B',
  primary: '#1B5646',
  onPrimary: '#FFFDF8',
  primarySoft: '#DFECE3',
  appBar: '#143D33',
  appBarRaised: '#28544A',
  onAppBar: '#FFFDF8',
  onAppBarMuted: '#C0D6CC',
  accent: '#F2B03D',
};

export const DARK_COLORS: Partial<typeof LIGHT_COLORS> = {
  background: '#0D1412',
  surface: '#17201D',
  border: '#2A3632',
  text: '#EEEBE2',
  textMuted: '#A5B0A9',
  primary: '#8FD3BA',
  onPrimary: '#08241C',
  primarySoft: '#1D3830',
};
