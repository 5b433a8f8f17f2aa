import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientSignature } from '../../hooks/finishOrder/useClientSignature';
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
      title={t('finishOrder.signature.title')}
      detail={hasStrokes ? undefined : t('finishOrder.signature.optional')}
      action={hasStrokes ? { label: t('common.clear'), onPress: signature.clear } : undefined}
    >
      <SignaturePad strokes={signature.strokes} onStrokeEnd={signature.addStroke} />
      {signature.isOutdated && (
        <Notice tone="warning" icon="alert-outline" message={t('finishOrder.signature.outdated')} />
      )}
    </Card>
  );
}
