import type { DeviceContact } from '../../services/device/types';

interface PickContactButtonProps {
  onPick: (contact: DeviceContact) => void;
}

export function PickContactButton(_props: PickContactButtonProps): null {
  return null;
}
