import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyNotice } from '../../components/settings/ReadOnlyNotice';
import { OfflineNotice } from '../../components/sync/OfflineNotice';
import { Card } from '../../components/ui/Card';
import { FormScreen } from '../../components/ui/form/FormScreen';
import { SelectField } from '../../components/ui/form/SelectField';
import { TextField } from '../../components/ui/form/TextField';
import { Screen } from '../../components/ui/layout/Screen';
import { ScrollContent } from '../../components/ui/layout/ScrollContent';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { WarrantyTermField } from '../../components/warranty/WarrantyTermField';
import { CurrencyField } from '../../components/workspace/CurrencyField';
import { useIsOwner } from '../../hooks/account/useIsOwner';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useCountryOptions } from '../../hooks/settings/useCountryOptions';
import { useWorkspaceSettingsForm } from '../../hooks/settings/useWorkspaceSettingsForm';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useWarrantyLabel } from '../../hooks/warranty/useWarrantyLabel';

export function WorkspaceSettingsScreen(): ReactElement {
  return useIsOwner() ? <WorkspaceEditor /> : <WorkspaceSummary />;
}

function WorkspaceEditor(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const countryOptions = useCountryOptions();
  const form = useWorkspaceSettingsForm();

  return (
    <FormScreen
      form={form}
      title={t('settings.workspace.title')}
      backKind="back"
      isSubmitDisabled={!isOnline}
    >
      <OfflineNotice />
      <Card>
        <TextField
          name="name"
          label={t('account.fields.workspaceName')}
          hint={t('settings.workspace.nameHint')}
        />
        <CurrencyField />
        <SelectField
          name="country"
          label={t('settings.workspace.country')}
          hint={t('settings.workspace.countryHint')}
          options={countryOptions}
        />
      </Card>
      <Card title={t('settings.workspace.defaultWarranty')}>
        <WarrantyTermField
          name="defaultWarrantyMonths"
          hint={t('settings.workspace.defaultWarrantyHint')}
        />
      </Card>
    </FormScreen>
  );
}

function WorkspaceSummary(): ReactElement {
  const { t } = useTranslation();
  const { name, currency, country, defaultWarrantyMonths } = useWorkspace();
  const getWarrantyLabel = useWarrantyLabel();
  const countryOption = useCountryOptions().find((option) => option.value === country);

  return (
    <Screen header={<StackHeader title={t('settings.workspace.title')} />}>
      <ScrollContent>
        <ReadOnlyNotice />
        <RowGroup>
          <ListRow
            icon="storefront-outline"
            title={t('account.fields.workspaceName')}
            subtitle={name}
          />
          <ListRow icon="cash" title={t('account.fields.currency')} subtitle={currency} />
          <ListRow
            icon="phone-outline"
            title={t('settings.workspace.country')}
            subtitle={countryOption?.label ?? country}
          />
          <ListRow
            icon="shield-check-outline"
            title={t('settings.workspace.defaultWarranty')}
            subtitle={getWarrantyLabel(defaultWarrantyMonths)}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
