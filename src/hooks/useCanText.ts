import { useEffect, useState } from 'react';
import { useServiceContext } from './useServiceContext';

/** Returns whether the device can send text messages. It is false until the device has answered. */
export function useCanText(): boolean {
  const { messageComposer } = useServiceContext();
  const [canText, setCanText] = useState(false);
  useEffect(() => {
    messageComposer.isAvailable().then(setCanText);
  }, [messageComposer]);
  return canText;
}
