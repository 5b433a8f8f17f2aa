import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PartRow } from '../../database/schema/parts';
import { getStockLevel } from '../../domain/stockLevel';
import { joinText } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { SummaryRow } from '../ui/SummaryRow';

interface PartSummaryProps {
  part: PartRow;
}

export function PartSummary({ part }: PartSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const subtitle = joinText([part.sku, part.category], ' · ');

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="package-variant-closed" />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {part.name}
          </AppText>
          {subtitle !== '' && (
            <AppText selectable variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
      </Row>
      <PartNotice part={part} />
      <SummaryRow isTotal label={t('parts.card.inStock')} value={formatQuantity(part.stockMilli)} />
      <SummaryRow label={t('parts.field.minStock')} value={formatQuantity(part.minStockMilli)} />
      <Divider />
      <SummaryRow
        label={t('parts.field.purchasePrice')}
        value={formatMoney(part.purchasePriceMinor)}
      />
      <SummaryRow label={t('parts.field.salePrice')} value={formatMoney(part.salePriceMinor)} />
    </Card>
  );
}

function PartNotice({ part }: PartSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  if (part.deleted) {
    return (
      <Notice
        tone="danger"
        icon="delete-outline"
        title={t('parts.card.deletedTitle')}
        message={t('parts.card.deletedMessage')}
      />
    );
  }
  switch (getStockLevel(part)) {
    case 'negative':
      return <Notice tone="danger" icon="alert-circle" message={t('parts.card.negative')} />;
    case 'low':
      return <Notice tone="warning" icon="alert" message={t('parts.card.low')} />;
    case 'sufficient':
      return null;
  }
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
