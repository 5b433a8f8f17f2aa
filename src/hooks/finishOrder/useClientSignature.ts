import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';

import type { OrderDetails } from '../../database/repositories/orderDetails';
import { isSignatureBlank, type Signature, type Stroke } from '../../domain/signature';

export interface ClientSignature {
  strokes: Signature;
  /** The order changed after it was signed, which discarded the signature. */
  isOutdated: boolean;
  addStroke: (stroke: Stroke) => void;
  clear: () => void;
  /** Returns the signature only if `details` has the terms that were signed. */
  findSignatureFor: (details: OrderDetails) => Signature | null;
}

function getSignedTerms({ order, lineItems, totals }: OrderDetails): object {
  return {
    ...pick(order, ['clientId', 'applianceId', 'fault']),
    lineItems: lineItems.map((lineItem) => pick(lineItem, ['name', 'qtyMilli', 'unitPriceMinor'])),
    totals,
  };
}

/** Holds the strokes for as long as the order, which a sync can change, has the terms that were signed. */
export function useClientSignature(currentDetails: OrderDetails): ClientSignature {
  const [signed, setSigned] = useState<{ strokes: Signature; terms: object } | null>(null);

  function getStrokesFor(details: OrderDetails): Signature {
    return signed && isEqual(signed.terms, getSignedTerms(details)) ? signed.strokes : [];
  }

  const strokes = getStrokesFor(currentDetails);
  return {
    strokes,
    isOutdated: signed !== null && strokes.length === 0,
    addStroke: (stroke) =>
      setSigned({ strokes: [...strokes, stroke], terms: getSignedTerms(currentDetails) }),
    clear: () => setSigned(null),
    findSignatureFor: (details) => {
      const signature = getStrokesFor(details);
      return isSignatureBlank(signature) ? null : signature;
    },
  };
}
