import type {Town} from '@town-guide/core/schemas/town';
import {useState, type ReactNode} from 'react';
import {FormProvider, type FieldValues} from 'react-hook-form';
import {ScrollView, useWindowDimensions} from 'react-native';
import {Button} from '../../../ui/Button';
import {ScrollColumn} from '../../../ui/Screen';
import {EditorFrame} from '../session/EditorFrame';
import {queries} from '../session/queries';
import {FailureBanner} from '../shared/FailureBanner';
import {NotLoaded} from '../shared/Loaded';
import {SideBySide} from '../shared/SideBySide';
import {SnagBanner} from './SnagBanner';
import {FormToolsContext} from './tools';
import {useDraftForm, type DraftFormOptions, type Send} from './useDraftForm';

type Props<Stored, Draft> = DraftFormOptions<Stored, Draft> & {
  title: string;
  /** The ways to save. The last is the main one. */
  buttons: (
    stored: Stored | null,
  ) => {label: string; send: Send<Stored, Draft>}[];
  children: ReactNode;
};

/** Reads what is stored, then keeps a draft of it until that is saved or given up. */
export function FormScreen<Stored extends object, Draft extends FieldValues>(
  props: Props<Stored, Draft>,
) {
  const query = queries.useFormQuery(props.path ?? null);
  return query.data ? (
    <OpenForm
      {...props}
      opened={query.data as {town: Town; stored: Stored | null}}
    />
  ) : (
    <EditorFrame title={props.title}>
      <ScrollColumn>
        <NotLoaded query={query} />
      </ScrollColumn>
    </EditorFrame>
  );
}

function OpenForm<Stored extends object, Draft extends FieldValues>({
  title,
  buttons,
  children,
  opened,
  ...options
}: Props<Stored, Draft> & {opened: {town: Town; stored: Stored | null}}) {
  const {form, tools, stored, submit, busy, failure, snag} = useDraftForm(
    options,
    opened,
  );
  const [pressed, setPressed] = useState('');
  const {height} = useWindowDimensions();
  const footer = (
    <>
      {(failure ?? snag) && (
        // In large text a long message would leave no room for the form.
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={{maxHeight: height / 4}}>
          <FailureBanner failure={failure} />
          {snag && <SnagBanner snag={snag} />}
        </ScrollView>
      )}
      <SideBySide narrowest={130}>
        {buttons(stored).map(({label, send}, index, all) => (
          <Button
            key={label}
            label={label}
            look={index === all.length - 1 ? 'main' : 'plain'}
            busy={busy && pressed === label}
            onPress={() => {
              setPressed(label);
              void submit(send);
            }}
          />
        ))}
      </SideBySide>
    </>
  );
  return (
    <FormProvider {...form}>
      <FormToolsContext value={tools}>
        <EditorFrame title={title} footer={footer}>
          <ScrollColumn>{children}</ScrollColumn>
        </EditorFrame>
      </FormToolsContext>
    </FormProvider>
  );
}
