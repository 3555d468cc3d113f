import { Asset } from 'expo-asset';
import { otherScriptsIn, tallestScript, unicodeRange, type Script } from '#/lib/text/scripts';
import { familyOf, fontStackFor, isBundled, typefaces } from '#/platform/fonts/typefaces';
import { assetAsBase64 } from './files';

const WEIGHTS = [400, 700];

async function fontFace(script: Script, weight: number): Promise<string> {
  const data = await assetAsBase64(Asset.fromModule(typefaces[script][weight]!));
  // The device's own font then draws the script, which is better than no report.
  if (data === null) return '';
  const source = `url(data:font/ttf;base64,${data})`;
  return `@font-face{font-family:${familyOf(script)};font-weight:${weight};src:${source};unicode-range:${unicodeRange(script)}}`;
}

/** CSS rules that hold the fonts of just this text's scripts. iOS prints no font that is only linked. */
export async function fontFacesFor(text: string): Promise<string> {
  const scripts: Script[] = ['latin', ...otherScriptsIn(text).filter(isBundled)];
  const rules = await Promise.all(
    scripts.flatMap((script) => WEIGHTS.map((weight) => fontFace(script, weight))),
  );
  return rules.join('\n');
}

/** The `font-family` value that goes with `fontFacesFor`. */
export const fontFamilyFor = (text: string): string => fontStackFor(tallestScript(text));
