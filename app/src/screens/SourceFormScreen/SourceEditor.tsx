import { zodResolver } from '@hookform/resolvers/zod';
import type { Source } from '@iptv-player/library';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type FC } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, View, type ScrollView } from 'react-native';
import { FocusGroup } from '@components/Focus/FocusGroup';
import { Column } from '@components/Screen/Screen';
import { useAppDispatch } from '@hooks/redux';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { isTv, newId } from '@services/device';
import { attempt } from '@services/dialog/attempt';
import { getLibrary } from '@services/library';
import { saveSource } from '@services/sourceCheck/savedSources';
import {
  checkedPartOf,
  connectionOf,
  draftOf,
  optionsOf,
  sourceFormSchema,
  type SourceForm,
} from '@services/sourceCheck/sourceForm';
import { checkHandedOver, sourceChosen } from '@services/store/sources/Slices';
import { defineStyles } from '@themes/metrics';
import { AdvancedFields } from './AdvancedFields';
import { CheckPanel } from './CheckPanel';
import { ConnectionFields } from './ConnectionFields';
import { useDraftCheck } from './useDraftCheck';

interface Props {
  /** Undefined for a new source. */
  source: Source | undefined;
  initial: SourceForm;
}

export const SourceEditor: FC<Props> = ({ source, initial }) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const scroller = useRef<ScrollView>(null);
  // A source that another device deletes meanwhile can only come back as a new one.
  const [unusedId] = useState(newId);
  const sourceId = source?.id ?? unusedId;
  const [advancedOpen, setAdvancedOpen] = useState(false);
  const [stage, setStage] = useState<'editing' | 'saving' | 'saved'>('editing');

  const form = useForm({ defaultValues: initial, resolver: zodResolver(sourceFormSchema) });
  const subject = checkedPartOf(form.watch());
  const { check, start, cancel, handOver } = useDraftCheck(sourceId + subject);

  useDiscardGuard(form.formState.isDirty && stage !== 'saved');
  useEffect(() => {
    if (stage === 'saved') navigation.navigate('Main', { screen: 'Sources' }, { pop: true });
  }, [stage, navigation]);

  const showErrors = (): void => {
    if (form.getFieldState('userAgent').invalid) setAdvancedOpen(true);
  };

  const runCheck = form.handleSubmit(values => {
    if (stage !== 'editing') return;
    if (!isTv) Keyboard.dismiss();
    start({
      sourceId,
      connection: connectionOf(values),
      options: optionsOf(values),
    });
  }, showErrors);

  const save = form.handleSubmit(async values => {
    setStage('saving');
    const draft = draftOf(sourceId, values);
    // A new name must not undo a login that another device has changed since the form opened.
    const saved = await (source && !check
      ? attempt(getLibrary().sources.save({ ...source, name: draft.name }))
      : handOver(run => attempt(saveSource(draft, connectionOf(values), run))));
    setStage(saved ? 'saved' : 'editing');
    if (saved && check) dispatch(checkHandedOver(sourceId));
    if (saved && !source) dispatch(sourceChosen(sourceId));
  }, showErrors);

  const fields = (
    <>
      <ConnectionFields form={form} onSubmit={runCheck} />
      <AdvancedFields
        form={form}
        open={advancedOpen}
        onToggle={() => setAdvancedOpen(!advancedOpen)}
      />
    </>
  );
  const panel = (
    <CheckPanel
      check={check}
      savable={
        !!source &&
        subject === checkedPartOf(initial) &&
        !!(initial.serverUrl || initial.playlistUrl)
      }
      saving={stage !== 'editing'}
      onCheck={runCheck}
      onCancel={cancel}
      onSave={save}
      onAdvanced={() => setAdvancedOpen(true)}
    />
  );

  if (!isTv) {
    return (
      <Column scrollRef={scroller}>
        {fields}
        <View onLayout={() => check && !advancedOpen && scroller.current?.scrollToEnd()}>
          {panel}
        </View>
      </Column>
    );
  }
  return (
    <View style={styles.panes}>
      <FocusGroup style={styles.pane}>
        <Column>{fields}</Column>
      </FocusGroup>
      <FocusGroup style={styles.pane}>
        <Column>{panel}</Column>
      </FocusGroup>
    </View>
  );
};

const useStyles = defineStyles(() => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
}));
