import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { LinkButton } from '../ui/LinkButton';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { MarkdownText } from './MarkdownText';
import { ReplyCard } from './ReplyCard';

interface AdviceCardProps {
  text: string;
}

export function AdviceCard({ text }: AdviceCardProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { showToast } = useToast();
  const copyText = useAsyncAction(async () => {
    await sharing.copyText(text);
    showToast(t('assistant.copied'));
  });

  return (
    <ReplyCard>
      <MarkdownText markdown={text} />
      <Row justify="space-between" wrap>
        <Pill icon="creation" label={t('assistant.advice')} />
        <LinkButton icon="content-copy" label={t('assistant.copy')} onPress={copyText.run} />
      </Row>
    </ReplyCard>
  );
}
