import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useSingleFlight } from '@/hooks/useSingleFlight';

interface DeleteButtonProps {
  label: string;
  onDelete: () => Promise<void>;
}

export function DeleteButton({ label, onDelete }: DeleteButtonProps): ReactElement {
  const deleteOnce = useSingleFlight(onDelete);
  return <Button variant="danger" icon={Trash2} label={label} onPress={deleteOnce} />;
}
