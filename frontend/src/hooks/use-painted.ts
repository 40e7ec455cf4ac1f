import { useEffect, useState } from 'react';

/** False in the first frame. Unlike with a deferred value, the render that follows is not put off by other updates. */
export function usePainted() {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setPainted(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted;
}
