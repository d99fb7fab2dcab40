import type {Kind} from '@town-guide/core/schemas/content';
import type {SpotUses} from '@town-guide/core/schemas/editorApi';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../ui/Toasts';
import {useDesk} from '../session/desk';
import {pathOf} from '../session/queries';
import {Facts} from './Facts';
import {nameOf, type Item} from './itemSearch';
import {useAsk} from './Questions';

const users = ['courses', 'rallies', 'coupons'] as const;
const namesOf = (items: {name: string}[]) =>
  items.map(item => item.name).join('\n');

/** Taking an item away from visitors, with the questions that come first. Each resolves with whether to go on. */
export function useRemoval() {
  const {t} = useTranslation();
  const desk = useDesk();
  const ask = useAsk();

  async function confirm(way: 'delete' | 'unpublish', kind: Kind, item: Item) {
    const name = nameOf(item);
    const uses =
      kind === 'spots'
        ? await desk.call<SpotUses>({url: `${pathOf(kind, item.id)}/uses`})
        : null;
    if (uses?.neededBy.length) {
      return ask({
        title: t('editor.removal.neededTitle', {name}),
        message: t('editor.removal.needed'),
        details: (
          <Facts
            facts={[[t('editor.kinds.rallies'), namesOf(uses.neededBy)]]}
          />
        ),
      });
    }
    const isUsed = uses && users.some(user => uses[user].length > 0);
    if (way === 'unpublish' && !isUsed) {
      return true;
    }
    return ask({
      title: t(`editor.removal.${way}Title`, {name}),
      message: t(isUsed ? `editor.removal.${way}Used` : 'editor.removal.final'),
      details: uses && (
        <Facts
          facts={users.map(user => [
            t(`editor.kinds.${user}`),
            namesOf(uses[user]),
          ])}
        />
      ),
      confirmLabel: t(`editor.${way}`),
      destructive: true,
    });
  }

  return {
    confirmUnpublishing: (kind: Kind, item: Item) =>
      confirm('unpublish', kind, item),
    async deleteItem(kind: Kind, item: Item) {
      if (await confirm('delete', kind, item)) {
        await desk.call({method: 'DELETE', url: pathOf(kind, item.id)});
        // Deleting a spot changes the courses, rallies and coupons that used it.
        desk.changed('items');
        showToast(t('editor.deleted'));
      }
    },
  };
}
