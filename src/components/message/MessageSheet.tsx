import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getMessageTemplates, type MessageTemplate } from '../../domain/messageTemplates';
import { formatPhoneNumber } from '../../domain/phone';
import type { Client } from '../../domain/records';
import { useMessageTexts } from '../../hooks/message/useMessageTexts';
import { useOrderDetailsQuery } from '../../store/queries/orderDetailsQueries';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Input } from '../ui/Input';
import { Sheet } from '../ui/overlay/Sheet';
import { MessageChannels } from './MessageChannels';

interface MessageSheetProps {
  client: Pick<Client, 'name' | 'phone'>;
  orderId?: string;
  onClose: () => void;
}

export function MessageSheet({ client, orderId, onClose }: MessageSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: details, isLoading } = useOrderDetailsQuery(orderId ?? skipToken);
  // When the order cannot be read, the templates that need none are still offered.
  const order = details?.order ?? null;
  const templateTexts = useMessageTexts(client.name, order);
  const [openedAt] = useState(() => new Date());
  const [chosenTemplate, setChosenTemplate] = useState<MessageTemplate | null>(null);
  // Kept per template, so that a look at another template loses nothing typed.
  const [editedTexts, setEditedTexts] = useState<Partial<typeof templateTexts>>({});

  if (isLoading) return null;

  const { templates, likelyTemplate } = getMessageTemplates(order, openedAt);
  const selectedTemplate = chosenTemplate ?? likelyTemplate;
  const text = editedTexts[selectedTemplate] ?? templateTexts[selectedTemplate];

  function editText(editedText: string): void {
    setChosenTemplate(selectedTemplate);
    setEditedTexts({ ...editedTexts, [selectedTemplate]: editedText });
  }

  return (
    <Sheet
      title={t('messages.title')}
      subtitle={formatPhoneNumber(client.phone)}
      hasUnsavedChanges={Object.keys(editedTexts).length > 0}
      onClose={onClose}
    >
      <ChipRow wrap>
        {templates.map((template) => (
          <Chip
            key={template}
            label={t(`messages.template.${template}`)}
            isSelected={template === selectedTemplate}
            onPress={() => setChosenTemplate(template)}
          />
        ))}
      </ChipRow>
      <Input
        multiline
        aria-label={t('messages.text')}
        value={text}
        onChangeText={editText}
        style={styles.input}
      />
      <MessageChannels phone={client.phone} text={text} onSent={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 160 } });
