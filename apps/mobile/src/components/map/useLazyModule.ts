import { useEffect, useState } from 'react';

/** Unlike `React.lazy`, a failed download leaves the form around it standing, and can be tried again. */
export function useLazyModule<Module>(load: (() => Promise<Module>) | null) {
  const [loaded, setLoaded] = useState<Module>();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed) load?.().then(setLoaded, () => setHasFailed(true));
  }, [load, hasFailed]);
  return { loaded, hasFailed, retry: () => setHasFailed(false) };
}
