import {kinds} from '@town-guide/core/schemas/content';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../config/routes';
import {LinkRow, RowGroup} from '../../../ui/Row';
import {useDesk} from '../session/desk';
import {EditorFrame} from '../session/EditorFrame';
import {fresh, queries} from '../session/queries';
import {kindIcons} from '../shared/kindIcons';
import {LoadedColumn} from '../shared/Loaded';

export function MenuScreen({navigation}: ScreenProps<'Editor'>) {
  const {t} = useTranslation();
  const desk = useDesk();
  const me = queries.useMeQuery(undefined, fresh);
  return (
    <EditorFrame title={t('editor.title')}>
      <LoadedColumn query={me}>
        {({email, role}) => (
          <>
            <RowGroup title={t('editor.menu.content')}>
              {kinds.map(kind => (
                <LinkRow
                  key={kind}
                  icon={kindIcons[kind]}
                  label={t(`editor.kinds.${kind}`)}
                  onPress={() => navigation.navigate('EditorList', {kind})}
                />
              ))}
              <LinkRow
                icon="train-outline"
                label={t('editorForm.access.title')}
                onPress={() => navigation.navigate('EditorAccess')}
              />
            </RowGroup>
            <RowGroup>
              <LinkRow
                icon="paper-plane-outline"
                label={t('editorForm.push.title')}
                onPress={() => navigation.navigate('EditorPush')}
              />
            </RowGroup>
            {role === 'admin' && (
              <RowGroup title={t('editor.menu.admin')}>
                <LinkRow
                  icon="business-outline"
                  label={t('editorAdmin.town.title')}
                  onPress={() => navigation.navigate('EditorTown')}
                />
                <LinkRow
                  icon="map-outline"
                  label={t('editorAdmin.mapData.title')}
                  onPress={() => navigation.navigate('EditorMapData')}
                />
                <LinkRow
                  icon="people-outline"
                  label={t('editorAdmin.accounts.title')}
                  onPress={() => navigation.navigate('EditorAccounts')}
                />
              </RowGroup>
            )}
            <RowGroup>
              <LinkRow
                destructive
                icon="log-out-outline"
                label={t('editor.menu.signOut')}
                detail={`${email} · ${t(`editor.roles.${role}`)}`}
                onPress={desk.signOut}
              />
            </RowGroup>
          </>
        )}
      </LoadedColumn>
    </EditorFrame>
  );
}
