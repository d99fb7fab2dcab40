import type {Town} from '@town-guide/core/schemas/town';
import {useMemo, useState} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {failureOf} from '../../../services/api/editorSession';
import {useLanguage} from '../../../state/hooks';
import {useDesk} from '../session/desk';
import {useTask} from '../shared/useTask';
import {placeComplaints, resolveWith, type Complaints} from './complaints';
import {mergeDrafts} from './mergeDrafts';
import {readDraft, type FormModel} from './model';
import type {FormTools} from './tools';
import {useLeaveGuard} from './useLeaveGuard';

export type Saving<Stored, Draft> = {
  input: object;
  draft: Draft;
  stored: Stored | null;
};
/** Resolves with false when the person thought better of it. */
export type Send<Stored, Draft> = (
  saving: Saving<Stored, Draft>,
) => Promise<boolean>;

export type DraftFormOptions<Stored, Draft> = {
  model: FormModel<Stored, Draft>;
  /** Where the stored value is read. Left out for something new. */
  path?: string;
  onSaved: () => void;
};

/** What stands between the draft and a save. */
export type Snag =
  | {kind: 'fields'; complaints: Complaints}
  | {kind: 'newer' | 'deleted'; resolve: () => void}
  | {kind: 'merged'; clashes: string[]}
  | {kind: 'uploads'};

const versionOf = (stored: object | null) =>
  stored && 'updatedAt' in stored ? stored.updatedAt : null;

export function useDraftForm<Stored extends object, Draft extends FieldValues>(
  {model, path, onSaved}: DraftFormOptions<Stored, Draft>,
  opened: {town: Town; stored: Stored | null},
) {
  const language = useLanguage();
  const desk = useDesk();
  const task = useTask();
  const [{town, stored}, setBase] = useState(opened);
  const [labels] = useState(() => new Map<string, string>());
  const [uploads, setUploads] = useState(0);
  const [snag, setSnag] = useState<Snag | null>(null);

  const read = (draft: Draft) =>
    readDraft(model, draft, {stored, town, language, shown: labels});
  const [defaultValues] = useState(
    () => model.toDraft(stored, town) as DefaultValues<Draft>,
  );
  const form = useForm<Draft>({
    defaultValues,
    resolver: draft => resolveWith(draft, read(draft).complaints),
  });
  const release = useLeaveGuard(form.formState.isDirty || uploads > 0);

  const isNew = stored === null;
  const tools = useMemo<FormTools>(
    () => ({
      town,
      isNew,
      labels,
      holdForUpload() {
        setUploads(count => count + 1);
        return () => setUploads(count => count - 1);
      },
    }),
    [isNew, labels, town],
  );

  function mergeWith(latest: Stored | null) {
    const theirs = model.toDraft(latest, town);
    const {draft, clashes} = mergeDrafts(
      model.toDraft(stored, town),
      form.getValues(),
      theirs,
    );
    setBase({town, stored: latest});
    form.reset(theirs);
    form.reset(draft, {keepDefaultValues: true});
    setSnag({kind: 'merged', clashes});
  }

  function startAfresh() {
    setBase({town, stored: null});
    setSnag(null);
  }

  /** Null for a failure that the form has no way out of, other than trying again. */
  async function snagOf(error: unknown): Promise<Snag | null> {
    const {status, fields} = failureOf(error);
    if (fields) {
      const complaints = placeComplaints(fields, labels, model.renamed);
      Object.entries(complaints).forEach(([field, message]) =>
        form.setError(field as Path<Draft>, {message}, {shouldFocus: true}),
      );
      return {kind: 'fields', complaints};
    }
    if (status === 404 && versionOf(stored)) {
      return {kind: 'deleted', resolve: startAfresh};
    }
    const latest =
      status === 409 && path
        ? await desk.call<Stored | null>({url: path})
        : stored;
    return versionOf(latest) === versionOf(stored)
      ? null
      : {kind: 'newer', resolve: () => mergeWith(latest)};
  }

  async function save(draft: Draft, send: Send<Stored, Draft>) {
    if (uploads > 0) {
      return setSnag({kind: 'uploads'});
    }
    try {
      if (await send({input: read(draft).input, draft, stored})) {
        release();
        onSaved();
      }
    } catch (error) {
      const found = await snagOf(error);
      if (!found) {
        throw error;
      }
      setSnag(found);
    }
  }

  function submit(send: Send<Stored, Draft>) {
    setSnag(null);
    return task.run(
      form.handleSubmit(
        draft => save(draft, send),
        () =>
          setSnag({
            kind: 'fields',
            complaints: read(form.getValues()).complaints,
          }),
      ),
    );
  }

  return {
    form,
    tools,
    stored,
    submit,
    busy: task.busy,
    failure: task.failure,
    snag: snag?.kind === 'uploads' && uploads === 0 ? null : snag,
  };
}
