import { useState } from 'react';

/** Which dialog is open, and for what. A write that ends late closes its own dialog, not one opened since. */
export function useDialog<Dialog extends object>() {
  const [dialog, open] = useState<Dialog>();
  const close = () => open((current) => (current === dialog ? undefined : current));
  return { dialog, open, close };
}
