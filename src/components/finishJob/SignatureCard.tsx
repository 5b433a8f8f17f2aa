import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientSignature } from '../../hooks/order/useClientSignature';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SignaturePad } from './SignaturePad';

interface SignatureCardProps {
  signature: ClientSignature;
}

export function SignatureCard({ signature }: SignatureCardProps): ReactElement {
  const { t } = useTranslation();
  const hasStrokes = signature.strokes.length > 0;
  return (
    <Card
      title={t('finishJob.signature.title')}
      detail={hasStrokes ? undefined : t('finishJob.signature.optional')}
      action={hasStrokes ? { label: t('common.clear'), onPress: signature.clear } : undefined}
    >
      <SignaturePad strokes={signature.strokes} onStrokeEnd={signature.addStroke} />
      {signature.isOutdated && (
        <Notice tone="warning" icon="alert-outline" message={t('finishJob.signature.outdated')} />
      )}
    </Card>
  );
}
