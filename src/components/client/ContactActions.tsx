import type { Client } from '../../domain/records';

interface ContactActionsProps {
  client: Pick<Client, 'name' | 'phone'>;
  address: string | null;
  orderId?: string;
  variant?: 'tonal' | 'onGradient';
}

export function ContactActions(_props: ContactActionsProps): null {
  return null;
}
