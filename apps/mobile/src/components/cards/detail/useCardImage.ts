import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { useMediaUri } from '../../../hooks/useMediaUri';
import type { CardImageEntry } from '../../../lib/cardPresentation';
import { sizes } from '../../../theme';

/** Returns the best available version of `image`. Its aspect ratio is a standard card's until it has loaded. */
export function useCardImage(image: CardImageEntry | undefined): { uri: string | undefined; aspectRatio: number } {
  const fullUri = useMediaUri(image?.path);
  const previewUri = useMediaUri(image?.previewPath);
  const uri = fullUri ?? previewUri;
  const [aspectRatio, setAspectRatio] = useState(sizes.cardAspectRatio);

  useEffect(() => {
    if (!uri) return;
    let isCurrent = true;
    Image.getSize(uri, (width, height) => {
      if (isCurrent && height > 0) setAspectRatio(width / height);
    });
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return { uri, aspectRatio };
}
