import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { CaseDetail, CaseImage } from '../schemas/api';
import { useLearnerSession } from './useAppRuntime';

/** Returns the image's data URI, or null while it is neither cached nor downloaded. */
export function useCaseImage(clinicalCase: CaseDetail, image: CaseImage): string | null {
  const { loadImage, connectivityStore } = useLearnerSession();
  const { isOnline } = useStore(connectivityStore);
  const [urisById, setUrisById] = useState<Record<string, string>>({});

  // A failed download is tried again when the connection returns.
  useEffect(() => {
    loadImage(clinicalCase, image.id).then(
      (uri) => setUrisById((previous) => ({ ...previous, [image.id]: uri })),
      () => undefined,
    );
  }, [loadImage, clinicalCase, image.id, isOnline]);

  return urisById[image.id] ?? null;
}
