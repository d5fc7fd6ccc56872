import { useEffect, useState } from 'react';
import { JAPANESE_FILES, SMALL_FILES } from './font-files';

// expo-font's style sheet is fetched and laid out again whenever a later style rule is added.
function declared(files: object, descriptors?: FontFaceDescriptors): FontFace[] {
  // On the web an imported file is its address.
  const faces = Object.entries(files).map(
    ([family, address]) => new FontFace(family, `url("${address}")`, descriptors),
  );
  for (const face of faces) document.fonts.add(face);
  return faces;
}

// These are megabytes. They are fetched when a character needs them, and swapped in.
declared(JAPANESE_FILES, { display: 'swap', unicodeRange: 'U+2460-25FF, U+2E80-FFEF, U+20000-3FFFF' });
const smallFonts = Promise.allSettled(declared(SMALL_FILES).map((face) => face.load()));

export function useAppFonts(): boolean {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => void smallFonts.then(() => setIsSettled(true)), []);
  return isSettled;
}
