import { useEffect, useRef, useState } from 'react';
import type { ViewLayer } from './viewLayers';

/**
 * Calls `onImagesDisplayed` once for each `layers` array, as soon as all of its images are on screen. Returns the
 * function that records the display of one image layer.
 */
export function useImagesDisplayed(
  layers: ViewLayer[],
  onImagesDisplayed?: () => void,
): (layerKey: string) => void {
  // An image that stays mounted does not report again, so its key is kept until its layer is removed.
  const [displayedKeys, setDisplayedKeys] = useState<string[]>([]);
  const imageKeys = layers.filter(({ kind }) => kind === 'image').map(({ key }) => key);
  const mountedKeys = displayedKeys.filter((key) => imageKeys.includes(key));
  if (mountedKeys.length < displayedKeys.length) setDisplayedKeys(mountedKeys);

  const callbackRef = useRef(onImagesDisplayed);
  useEffect(() => {
    callbackRef.current = onImagesDisplayed;
  }, [onImagesDisplayed]);

  const areImagesDisplayed = mountedKeys.length === imageKeys.length;
  useEffect(() => {
    if (areImagesDisplayed) callbackRef.current?.();
  }, [areImagesDisplayed, layers]);

  return (layerKey) => setDisplayedKeys((keys) => (keys.includes(layerKey) ? keys : [...keys, layerKey]));
}
