import type {Items, Kind} from '@town-guide/core/schemas/content';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../ui/EmptyState';
import {SearchField} from '../../../ui/SearchField';
import {useItems} from '../session/queries';
import {ChoiceSheet} from './ChoiceSheet';
import {isSpot, nameOf, useItemSearch} from './itemSearch';
import {NotLoaded} from './Loaded';

type Props<K extends Kind> = {
  kind: K;
  title: string;
  chosenIds: string[];
  several?: boolean;
  /** Why an item cannot be chosen, if it cannot. */
  objection?: (item: Items[K]) => string | undefined;
  onPick: (id: string) => void;
  onClose: () => void;
};

export function ItemPicker<K extends Kind>({
  kind,
  chosenIds,
  objection,
  onPick,
  ...sheet
}: Props<K>) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const items = useItems(kind);
  const found = useItemSearch(items.data, query);

  function describe(item: Items[K]) {
    const chosen = chosenIds.includes(item.id);
    const reason = objection?.(item);
    const facts = [
      !item.published && t('editor.draft'),
      isSpot(item) && t(`common.categories.${item.category}`),
      isSpot(item) && item.address,
    ];
    return {
      label: nameOf(item),
      detail: reason ?? facts.filter(Boolean).join(' · '),
      chosen,
      disabled: reason !== undefined && !chosen,
    };
  }

  return (
    <ChoiceSheet
      {...sheet}
      options={found}
      describe={describe}
      onPick={item => onPick(item.id)}
      search={
        <SearchField
          label={t('editor.list.search')}
          value={query}
          onChange={setQuery}
        />
      }
      empty={
        items.data ? (
          <EmptyState
            icon="search-outline"
            title={t(
              items.data.length > 0
                ? 'editor.list.noMatch'
                : 'editor.list.empty',
            )}
          />
        ) : (
          <NotLoaded query={items} />
        )
      }
    />
  );
}
