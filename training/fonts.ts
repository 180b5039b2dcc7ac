import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { GlobalFonts } from '@napi-rs/canvas';
import { ICON_CHARACTERS } from '../apps/api/src/pipeline/ocr/recognition/alphabet';
import { drawBoolean, drawItem } from './random';

const EXCLUDED_FONTS =
  /Keyboard|Initials|Awesome|Icons|Math|Tamil|Hairline|Thin|Outline|Style Std|Code Latin|Mplus Code|\[/;
/** Most of TeX Live's fonts are for mathematics or ancient scripts. These are popular on business cards. */
const TEX_LIVE_FAMILIES =
  /^(Alegreya|Archiv0|Arvo|Bitter|Chivo|Cinzel|Cormorant Garamond|Crimson Pro|Cuprum|EB Garamond|Fira Sans|Forum|IBM Plex (Mono|Sans|Serif)|Josefin Sans|Libre (Baskerville|Bodoni|Caslon Text|Franklin)|Marcellus|Merriweather( Sans)?|Miama Nueva|Montserrat|Nunito|Overlock|Playfair Display|Poiret One|Raleway|Rosario|Source S\w+ Pro|Spectral|Theano Didot)$/;
const CAPITALS_ONLY_FAMILIES = /Bebas|Cinzel/;
const OLD_STYLE_FIGURE_FAMILIES = /Alegreya|Garamond|Merriweather|Playfair|Raleway|Vollkorn/;
const CODE_POINT_COUNT = 0x21000;
const ICON_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ICON_SETS =
  'AntDesign Entypo Feather FontAwesome Fontisto Foundation Ionicons MaterialCommunityIcons MaterialIcons SimpleLineIcons';
const ICON_NAMES: Record<keyof typeof ICON_CHARACTERS, string> = {
  phone: 'phone|call|telephone|old-phone|phone-call|phone-classic|phone-in-talk',
  mobile: 'mobile|mobile-alt|smartphone|cellphone|phone-portrait|phone-iphone|phone-android|screen-smartphone',
  fax: 'fax|print|printer',
  email: 'mail|email|envelope',
  address: 'location|location-pin|location-on|map-marker|map-marker-alt|map-pin|marker|environment|home',
  website: 'globe|web|world|language|earth|public|global',
};

export interface Font {
  path: string;
  family: string;
  isCjk: boolean;
  /** Holds 1 at each code point that the font has a glyph for. */
  codePoints: Uint8Array;
}

export interface Icon {
  fontName: string;
  glyph: string;
  /** The character that the icon is read as. It is empty for an icon with no meaning on a card. */
  label: string;
}

const fontNames = new Map<string, string>();

/** Makes the font file available to canvases, and returns its name there. */
export function registerFont(path: string): string {
  const fontName = fontNames.get(path) ?? `font${fontNames.size}`;
  if (!fontNames.has(path)) GlobalFonts.registerFromPath(path, fontName);
  fontNames.set(path, fontName);
  return fontName;
}

/** Parses fontconfig's notation, such as `20-7e a0`. */
function parseCharset(charset: string): Uint8Array {
  const codePoints = new Uint8Array(CODE_POINT_COUNT);
  for (const range of charset.split(' ')) {
    const [first = 0, last = first] = range.split('-').map((hex) => parseInt(hex, 16));
    codePoints.fill(1, first, last + 1);
  }
  return codePoints;
}

export function listFonts(shareDirectory: string): Font[] {
  const format = '%{index}\t%{file}\t%{family[0]}\t%{charset}\n';
  const directories = ['fonts', 'texmf/fonts', 'texlive/texmf-dist/fonts'].map((name) => join(shareDirectory, name));
  const rows = execFileSync('fc-scan', ['--format', format, ...directories], { encoding: 'utf8', maxBuffer: 2 ** 28 });
  return [...rows.matchAll(/^0\t(.+\.(?:otf|ttf|ttc))\t(.+)\t(.+)$/gm)]
    .map(([, path = '', family = '', charset = '']) => {
      const codePoints = parseCharset(charset);
      if (CAPITALS_ONLY_FAMILIES.test(family)) codePoints.fill(0, 'a'.charCodeAt(0), '{'.charCodeAt(0));
      return { path, family, codePoints, isCjk: codePoints['山'.charCodeAt(0)] === 1 };
    })
    .filter(({ path, family }) => !EXCLUDED_FONTS.test(path + family))
    .filter(({ path, family }) => !path.includes('/texlive/') || TEX_LIVE_FAMILIES.test(family))
    .sort((first, second) => first.path.localeCompare(second.path));
}

/** Draws a font that has every glyph of `text`. Upright styles and old-style figures get extra weight. */
export function drawFont(fonts: Font[], text: string): Font | undefined {
  const required = [...text.replace(/\s/g, '')].map((character) => character.codePointAt(0) ?? 0);
  const usable = fonts.filter(({ codePoints }) => required.every((codePoint) => codePoints[codePoint]));
  if (usable.length === 0) return undefined;
  const families = usable.map(({ family }) => family);
  const oldStyleFamilies = families.filter((name) => OLD_STYLE_FIGURE_FAMILIES.test(name));
  const isOldStyle = oldStyleFamilies.length > 0 && drawBoolean(/\d\d/.test(text) ? 0.16 : 0.07);
  const family = drawItem(isOldStyle ? oldStyleFamilies : drawBoolean(0.5) ? families : [...new Set(families)]);
  const styles = usable.filter((font) => font.family === family);
  const uprightStyles = styles.filter(({ path }) => !/italic|oblique|black|heavy|extra/i.test(path));
  return drawItem(uprightStyles.length > 0 && drawBoolean(0.7) ? uprightStyles : styles);
}

export function listIcons(): Icon[] {
  const require = createRequire(import.meta.url);
  const patterns = Object.entries(ICON_NAMES).map(([kind, names]) => ({
    pattern: new RegExp(`^(${names})(-o|-outline|-sharp|-square)?$`),
    label: ICON_CHARACTERS[kind as keyof typeof ICON_CHARACTERS],
  }));
  const relatedName = new RegExp(`${Object.values(ICON_NAMES).join('|')}|alpha|numeric|format|\\d`);
  return ICON_SETS.split(' ').flatMap((iconSet) => {
    const fontName = registerFont(require.resolve(`${ICON_DIRECTORY}/Fonts/${iconSet}.ttf`));
    const codePoints: Record<string, number> = require(`${ICON_DIRECTORY}/glyphmaps/${iconSet}.json`);
    return Object.entries(codePoints).flatMap(([name, codePoint]) => {
      const label = patterns.find(({ pattern }) => pattern.test(name))?.label ?? '';
      return label || !relatedName.test(name) ? [{ fontName, glyph: String.fromCodePoint(codePoint), label }] : [];
    });
  });
}
