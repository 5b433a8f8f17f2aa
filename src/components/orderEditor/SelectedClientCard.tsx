import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { deselectClient } from '../../domain/forms/orderFormEdits';
import { formatPhoneNumber } from '../../domain/phone';
import { useOrderFormClientQuery } from '../../store/queries/orderFormQueries';
import { spacing } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { ListRow } from '../ui/ListRow';
import type { SetValues } from './orderFormSetters';

interface SelectedClientCardProps {
  clientId: string;
  setValues: SetValues;
}

export const SelectedClientCard = memo(function SelectedClientCard({
  clientId,
  setValues,
}: SelectedClientCardProps): ReactElement {
  const { t } = useTranslation();
  const { currentData: client } = useOrderFormClientQuery(clientId);

  return (
    <Card
      title={t('orderEditor.client.title')}
      action={{
        label: t('orderEditor.client.change'),
        onPress: () => setValues((values) => deselectClient(values, client?.address)),
      }}
    >
      <View style={styles.client}>
        {client && (
          <ListRow
            leading={<Avatar name={client.name} />}
            title={client.name}
            subtitle={formatPhoneNumber(client.phone)}
          />
        )}
      </View>
      {client?.notes ? (
        <IconText
          icon="note-text-outline"
          color="textSecondary"
          text={client.notes}
          numberOfLines={3}
        />
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  // The height is reserved so that the form does not shift when the client has been read.
  client: { minHeight: 68, marginVertical: -spacing.md },
});
