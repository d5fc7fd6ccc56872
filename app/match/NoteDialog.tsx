import { type ReactElement, useState } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/Field';
import { useText } from '@/hooks/useText';
import { useMatchWrite } from '@/hooks/writes';
import { saveNote } from '@/services/matches';
import type { Match } from '@/services/rules/model';
import { codePoints } from '@/services/rules/names';
import { MAX_NOTE_LENGTH, noteProblem } from '@/services/rules/validation';

export function NoteDialog({ match, onDismiss }: { match: Match; onDismiss: () => void }): ReactElement {
  const { t } = useText();
  const { save, isSaving } = useMatchWrite(saveNote);
  const [initial] = useState(match.note);
  const [note, setNote] = useState(initial);
  const isChanged = note.trim() !== initial.trim();
  const problem = noteProblem(note);
  return (
    <Dialog
      title={t('note.title')}
      locked={isSaving}
      hasChanges={isChanged}
      onDismiss={onDismiss}
      action={{
        label: t('common.save'),
        disabled: problem !== null,
        onPress: isChanged ? () => void save({ id: match.id, note }, onDismiss) : onDismiss,
      }}
    >
      <TextField
        testID="note-input"
        label={t('note.label', { limit: MAX_NOTE_LENGTH })}
        aria-label={t('note.title')}
        placeholder={t('note.hint')}
        initialText={initial}
        error={problem && t('note.tooLong', { length: codePoints(note.trim()), limit: MAX_NOTE_LENGTH })}
        kind="lines"
        autoFocus
        onChangeText={setNote}
      />
    </Dialog>
  );
}
