import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { xor } from 'es-toolkit/array/xor';
import { noop } from 'es-toolkit/function/noop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '../../domain/phone';
import type { SearchQuery } from '../../domain/search';
import { joinText } from '../../domain/text';
import { searchCandidates, type ContactCandidate } from '../../services/import/contactCandidates';
import { CheckboxRow } from '../ui/CheckboxRow';
import { SectionHeader } from '../ui/SectionHeader';
import { PagedList } from '../ui/state/PagedList';

interface ContactChecklistProps {
  candidates: ContactCandidate[];
  searchQuery: SearchQuery;
  selection: ContactCandidate[];
  onChange: (selection: ContactCandidate[]) => void;
  empty: ReactElement;
}

export function ContactChecklist({
  candidates,
  searchQuery,
  selection,
  onChange,
  empty,
}: ContactChecklistProps): ReactElement {
  const { t } = useTranslation();
  const matches = searchCandidates(candidates, searchQuery);
  const selectable = matches.filter((candidate) => !candidate.isStored);
  const toggleAllAction =
    difference(selectable, selection).length > 0
      ? {
          label: t('clients.contacts.selectAll'),
          onPress: () => onChange(union(selection, selectable)),
        }
      : {
          label: t('clients.contacts.selectNone'),
          onPress: () => onChange(difference(selection, selectable)),
        };
  const header = (
    <SectionHeader
      variant="bodyStrong"
      title={t('clients.contacts.count', { count: matches.length })}
      action={selectable.length > 0 ? toggleAllAction : undefined}
    />
  );

  function renderCandidate(candidate: ContactCandidate): ReactElement {
    const { client, isStored } = candidate;
    return (
      <CheckboxRow
        title={client.name}
        subtitle={joinText(
          [formatPhoneNumber(client.phone), isStored && t('clients.contacts.alreadyClient')],
          ' · ',
        )}
        isChecked={isStored || selection.includes(candidate)}
        disabled={isStored}
        onChange={() => onChange(xor(selection, [candidate]))}
      />
    );
  }

  return (
    <PagedList
      // The device returns all its contacts at once, so they form a single page.
      query={{
        data: { pages: [matches] },
        originalArgs: searchQuery,
        isError: false,
        isFetching: false,
        hasNextPage: false,
        fetchNextPage: noop,
        refetch: noop,
      }}
      layout="grouped"
      header={matches.length > 0 ? header : undefined}
      renderItem={renderCandidate}
      empty={empty}
      isSearching={searchQuery.length > 0}
    />
  );
}
