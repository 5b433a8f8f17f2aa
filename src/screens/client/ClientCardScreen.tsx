import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ApplianceSheet } from '../../components/appliance/ApplianceSheet';
import { AppliancesSection } from '../../components/appliance/AppliancesSection';
import { ClientActionBar } from '../../components/client/ClientActionBar';
import { ClientDetails } from '../../components/client/ClientDetails';
import { ClientHeader } from '../../components/client/ClientHeader';
import { ClientHistory } from '../../components/client/ClientHistory';
import { ClientMenu } from '../../components/client/ClientMenu';
import { GradientHeader } from '../../components/ui/layout/GradientHeader';
import { Screen } from '../../components/ui/layout/Screen';
import { QueryScreen } from '../../components/ui/state/QueryScreen';
import type { ClientSummary } from '../../database/repositories/clients';
import type { Appliance } from '../../domain/records';
import type { StackScreenProps } from '../../navigation/routes';
import { useClientSummaryQuery } from '../../store/queries/clientQueries';

type Overlay = { kind: 'menu' } | { kind: 'appliance'; appliance: Appliance | null };

interface ClientCardProps {
  client: ClientSummary;
}

export function ClientCardScreen({ route }: StackScreenProps<'ClientCard'>): ReactElement {
  const query = useClientSummaryQuery(route.params.clientId);

  return (
    <QueryScreen query={query} header={<GradientHeader hasBackButton />}>
      {(client) => <ClientCard client={client} />}
    </QueryScreen>
  );
}

function ClientCard({ client }: ClientCardProps): ReactElement {
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const clientId = client.id;

  const closeOverlay = (): void => setOverlay(null);
  const openApplianceSheet = (appliance: Appliance | null): void =>
    setOverlay({ kind: 'appliance', appliance });

  const header = (
    <ClientHeader
      client={client}
      onEdit={() => navigation.navigate('ClientEditor', { clientId })}
      onOpenMenu={() => setOverlay({ kind: 'menu' })}
    />
  );

  return (
    <Screen header={header} footer={<ClientActionBar client={client} />}>
      <ClientHistory client={client}>
        <ClientDetails client={client} />
        <AppliancesSection
          clientId={clientId}
          onAdd={client.deleted ? undefined : () => openApplianceSheet(null)}
          onEdit={openApplianceSheet}
        />
      </ClientHistory>
      {overlay?.kind === 'menu' && (
        <ClientMenu
          client={client}
          onAddAppliance={() => openApplianceSheet(null)}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'appliance' && (
        <ApplianceSheet clientId={clientId} appliance={overlay.appliance} onClose={closeOverlay} />
      )}
    </Screen>
  );
}
