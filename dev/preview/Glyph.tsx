import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';

export type GlyphName = keyof typeof glyphMap;

interface GlyphProps {
  name: GlyphName;
}

export function getGlyphText(name: GlyphName): string {
  return String.fromCodePoint(glyphMap[name]);
}

/** An Ionicons icon for the parts of the preview that are plain DOM. */
export function Glyph({name}: GlyphProps) {
  return (
    <span className="glyph" aria-hidden>
      {getGlyphText(name)}
    </span>
  );
}
