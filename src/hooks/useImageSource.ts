import { useCallback } from 'react';
import { useServiceContext } from './useServiceContext';

/** Returns the function that maps the path of a StoredImage to an image source. */
export function useImageSource(): (path: string) => { uri: string } {
  const { fileStore } = useServiceContext();
  return useCallback((path: string) => fileStore.getImageSource(fileStore.getDocumentUri(path)), [fileStore]);
}
