import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appliance } from '../../domain/records';
import { useClientAppliancesQuery } from '../../store/queries/clientQueries';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { QueryView } from '../ui/state/QueryView';
import { ApplianceRow } from './ApplianceRow';

interface AppliancesSectionProps {
  clientId: string;
  onAdd?: () => void;
  onEdit: (appliance: Appliance) => void;
}

export function AppliancesSection({
  clientId,
  onAdd,
  onEdit,
}: AppliancesSectionProps): ReactElement {
  const { t } = useTranslation();
  const query = useClientAppliancesQuery(clientId);
  return (
    <>
      <SectionHeader
        title={t('clients.appliance.section')}
        action={onAdd && { label: t('common.add'), icon: 'plus', onPress: onAdd }}
      />
      <QueryView query={query} isInline>
        {(appliances) =>
          appliances.length === 0 ? (
            <Card>
              <IconText
                icon="washing-machine"
                color="textSecondary"
                text={t('clients.appliance.empty')}
              />
            </Card>
          ) : (
            <RowGroup>
              {appliances.map((appliance) => (
                <ApplianceRow
                  key={appliance.id}
                  appliance={appliance}
                  onPress={() => onEdit(appliance)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </>
  );
}
