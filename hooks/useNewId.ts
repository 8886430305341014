import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Returns one id for the life of an editor, so that a repeated save writes the same row. */
export function useNewId(): string {
  const { adapters } = useServices();
  const [newId] = useState(() => adapters.generateId());
  return newId;
}
