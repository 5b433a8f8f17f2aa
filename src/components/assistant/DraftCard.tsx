import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderDraft } from '../../domain/orderDraft';
import { formatPhoneNumber } from '../../domain/phone';
import { joinText } from '../../domain/text';
import { useMissingFieldsText } from '../../hooks/assistant/useMissingFieldsText';
import { useFormat } from '../../hooks/useFormat';
import { getApplianceIcon } from '../ui/applianceIcon';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconText } from '../ui/IconText';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { ReplyCard } from './ReplyCard';

interface DraftSummaryProps {
  draft: OrderDraft;
}

interface DraftCardProps extends DraftSummaryProps {
  remark: string;
  isSaved: boolean;
}

export function DraftCard({ draft, remark, isSaved }: DraftCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeMissingFields = useMissingFieldsText();
  const missingFieldsText = isSaved ? null : describeMissingFields(draft);

  return (
    <ReplyCard>
      <Row justify="space-between" wrap>
        <AppText role="heading" variant="bodyStrong">
          {t('assistant.draft.title')}
        </AppText>
        {isSaved ? (
          <Pill tone="success" icon="check" label={t('assistant.draft.saved')} />
        ) : (
          <Pill label={t('assistant.draft.notSaved')} />
        )}
      </Row>
      <DraftSummary draft={draft} />
      {remark !== '' && <IconText icon="creation" text={remark} color="textSecondary" />}
      {missingFieldsText !== null && <Notice tone="warning" message={missingFieldsText} />}
      {isSaved ? (
        <Button
          variant="tonal"
          isCompact
          label={t('assistant.draft.openOrder')}
          onPress={() => navigation.navigate('OrderCard', { orderId: draft.orderId })}
        />
      ) : (
        <Button
          isCompact
          label={t('assistant.draft.review')}
          onPress={() => navigation.navigate('OrderEditor', { draft })}
        />
      )}
    </ReplyCard>
  );
}

function DraftSummary({ draft }: DraftSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatVisit } = useFormat();
  const { category, phone, address, visitDate, visitStart } = draft;
  const applianceText = joinText(
    [category && t(`labels.applianceCategory.${category}`), draft.brand, draft.model],
    ' ',
  );
  const clientText = joinText(
    [draft.clientName, draft.clientId && t('assistant.draft.existingClient')],
    ' · ',
  );

  return (
    <>
      <Row gap="md">
        <IconTile icon={getApplianceIcon(category)} />
        <View style={styles.applianceTexts}>
          <AppText variant="bodyStrong">
            {applianceText || t('assistant.draft.noAppliance')}
          </AppText>
          {draft.fault !== null && (
            <AppText variant="secondary" color="textSecondary">
              {draft.fault}
            </AppText>
          )}
        </View>
      </Row>
      {clientText !== '' && <IconText icon="account-outline" text={clientText} />}
      {phone !== null && <IconText icon="phone-outline" text={formatPhoneNumber(phone)} />}
      {address !== null && <IconText icon="map-marker-outline" text={address} />}
      {visitDate !== null && (
        <IconText
          icon="calendar-blank-outline"
          text={
            visitStart === null
              ? formatRelativeDate(visitDate)
              : formatVisit(visitStart, draft.visitEnd)
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  applianceTexts: { flex: 1 },
});
