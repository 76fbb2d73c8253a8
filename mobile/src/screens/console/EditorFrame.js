// What the three editors share: loading the record, the Save bar, archiving, and the question before leaving.
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '../../components/shell/LeaveGuard';
import { Button, ConfirmDialog, Failure, Notice, Row, Screen, Stack, Text } from '../../components/ui';
import { useOffline } from '../../stores/connection';
import { useIsWideScreen } from '../../theme';
import { useIsUploading, useRecord } from '../../data/console';
import { NEW } from './records';
import { MissingRecord } from '../../components/shell/MissingRecord';

/** Calls `children` with the record to edit, or with nothing for a new one. */
export function OpenedRecord({ kind, id, children }) {
  const { t } = useTranslation('console');
  // A new record gains its id when saved, and its form carries on.
  const [firstId] = useState(id);
  const query = useRecord(kind, firstId === NEW ? null : firstId);
  if (firstId === NEW || query.data) return children(query.data?.record);
  return <MissingRecord title={t(`titles.${kind}`)} query={query} />;
}

function Conflict({ fields, keepMine, takeTheirs }) {
  const { t } = useTranslation('console');
  const changed = fields.map((name) => t(`field.${name}.label`)).join(', ');
  return (
    <Notice
      tone="danger"
      title={t('conflict.title')}
      message={t(changed ? 'conflict.changed' : 'conflict.message', { changed })}
    >
      <Button compact variant="secondary" title={t('conflict.keepMine')} onPress={keepMine} />
      <Button compact variant="secondary" title={t('conflict.takeTheirs')} onPress={takeTheirs} />
    </Notice>
  );
}

/** `notice` stands above the Save button, where the editor is looking. `aside` stands beside the form on a wide screen. */
export function EditorFrame({ editor, title, subtitle, notice, aside, children }) {
  const { t } = useTranslation('console');
  const offline = useOffline();
  const uploading = useIsUploading();
  const sideBySide = useIsWideScreen() && Boolean(aside);
  const [askingToArchive, setAskingToArchive] = useState(false);
  const { kind, form, record, busy, conflict } = editor;
  const { isDirty, errors } = form.formState;
  const hasErrors = Object.keys(errors).length > 0;
  const status =
    (hasErrors && 'invalid') ||
    (offline && 'offline') ||
    (uploading && 'uploading') ||
    (isDirty ? 'unsaved' : record.id && 'saved');
  const blocked = offline || uploading || Boolean(conflict);

  const archive = () => {
    setAskingToArchive(false);
    editor.setActive(false);
  };

  const footer = (
    <>
      {notice}
      {conflict && <Conflict {...conflict} />}
      <Failure error={editor.error} />
      <Row gap="md">
        <Text
          variant="caption"
          color={hasErrors ? 'dangerInk' : 'softInk'}
          aria-live="polite"
          style={styles.status}
        >
          {status && t(`status.${status}`)}
        </Text>
        <Button
          title={t('save')}
          busy={busy}
          disabled={blocked || (Boolean(record.id) && !isDirty)}
          onPress={editor.save}
          style={styles.save}
        />
      </Row>
    </>
  );

  return (
    <Screen wide={sideBySide} title={title ?? t(`new.${kind}`)} subtitle={subtitle} footer={footer}>
      {record.active === false && (
        <Notice tone="amber" title={t('state.archived')} message={t('archive.notice')}>
          <Button
            compact
            variant="secondary"
            title={t('restore')}
            disabled={busy || blocked}
            onPress={() => editor.setActive(true)}
          />
        </Notice>
      )}
      <Stack gap="xl" style={sideBySide && styles.columns}>
        <Stack gap="xl" grow={sideBySide}>
          <FormProvider {...form}>{children}</FormProvider>
        </Stack>
        {aside && (
          <Stack gap="xl" style={sideBySide && styles.aside}>
            {aside}
          </Stack>
        )}
      </Stack>
      {record.active && (
        <Row>
          <Button
            compact
            variant="danger"
            icon="archive-outline"
            title={t('archive.action')}
            disabled={busy || blocked}
            onPress={() => setAskingToArchive(true)}
          />
        </Row>
      )}
      <ConfirmDialog
        danger
        visible={askingToArchive}
        title={t('archive.title', { name: title })}
        message={t(`archive.${kind}`)}
        confirmTitle={t('archive.action')}
        onConfirm={archive}
        onClose={() => setAskingToArchive(false)}
      />
      <LeaveGuard when={isDirty || uploading} />
    </Screen>
  );
}

const styles = {
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  aside: { width: 380 },
  status: { flex: 1 },
  save: { minWidth: 140 },
};
