import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type KnownClient, startNewClient } from '../../domain/forms/orderFormEdits';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useDebouncedSearchQuery } from '../../hooks/useSearchQuery';
import type { DeviceContact } from '../../services/device/types';
import { useClientListInfiniteQuery } from '../../store/queries/clientQueries';
import { spacing } from '../../theme/tokens';
import { ClientRow } from '../client/ClientRow';
import { PickContactButton } from '../client/PickContactButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Field } from '../ui/form/Field';
import { LinkButton } from '../ui/LinkButton';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SearchField } from '../ui/SearchField';
import type { SetFieldValue, SetValues } from './orderFormSetters';

interface ClientMatchesProps {
  searchText: string;
  onPick: (client: KnownClient) => void;
}

interface ClientSearchCardProps extends ClientMatchesProps {
  isInvalid: boolean;
  setValues: SetValues;
  setFieldValue: SetFieldValue;
}

const MAX_MATCH_COUNT = 5;

export const ClientSearchCard = memo(function ClientSearchCard({
  searchText,
  isInvalid,
  setValues,
  setFieldValue,
  onPick,
}: ClientSearchCardProps): ReactElement {
  const { t } = useTranslation();
  const { country } = useWorkspace();

  function handleContact({ name, phones: [phone = ''], address }: DeviceContact): void {
    void setValues((values) => ({
      ...values,
      newClient: { name, phone },
      address: values.address || (address ?? ''),
    }));
  }

  return (
    <Card title={t('orderEditor.client.title')}>
      <Field name="clientId">
        <SearchField
          autoFocus
          placeholder={t('clients.search')}
          value={searchText}
          isInvalid={isInvalid}
          autoCapitalize="words"
          onChangeText={(text) => setFieldValue('clientSearch', text)}
        />
      </Field>
      <ClientMatches searchText={searchText} onPick={onPick} />
      <Row justify="space-between" wrap style={styles.links}>
        <LinkButton
          icon="plus"
          label={t('clients.editor.newTitle')}
          onPress={() => setValues((values) => startNewClient(values, country))}
        />
        <PickContactButton onPick={handleContact} />
      </Row>
    </Card>
  );
});

function ClientMatches({ searchText, onPick }: ClientMatchesProps): ReactElement | null {
  const { t } = useTranslation();
  const searchQuery = useDebouncedSearchQuery(searchText);
  const isSearching = searchQuery.length > 0;
  const { data } = useClientListInfiniteQuery(searchQuery, { skip: !isSearching });
  const clients = data?.pages[0];

  if (!isSearching || !clients) return null;
  if (clients.length === 0)
    return (
      <AppText variant="secondary" color="textSecondary">
        {t('orderEditor.client.noMatches')}
      </AppText>
    );
  return (
    <>
      <View style={styles.matches}>
        <RowGroup isPlain>
          {clients.slice(0, MAX_MATCH_COUNT).map((client) => (
            <ClientRow key={client.id} client={client} onPress={onPick} />
          ))}
        </RowGroup>
      </View>
      {clients.length > MAX_MATCH_COUNT && (
        <AppText variant="secondary" color="textSecondary">
          {t('orderEditor.client.moreMatches')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  matches: { marginVertical: -spacing.sm },
  links: { rowGap: spacing.xxl },
});
