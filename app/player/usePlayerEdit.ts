import { useState } from 'react';
import type { PlayerForm } from '@/components/player/PlayerFields';
import { useListWrite } from '@/hooks/writes';
import { changePlayer } from '@/services/players';
import type { Player } from '@/services/rules/model';
import type { RefusalCode } from '@/services/rules/refusal';
import { playerProblem } from '@/services/rules/validation';

interface PlayerEdit {
  form: PlayerForm;
  start: PlayerForm;
  problem: RefusalCode | null;
  /** The form holds something that is not stored. */
  hasChanges: boolean;
  isSaving: boolean;
  change: (change: Partial<PlayerForm>) => void;
  submit: () => void;
}

/** A form over a stored player. Fields that the user has not touched follow the store, and are never saved. */
export function usePlayerEdit(stored: Player, players: readonly Player[], onSaved: () => void): PlayerEdit {
  const whole = useListWrite(changePlayer);
  const teamOnly = useListWrite(changePlayer);
  const [typed, setTyped] = useState<Partial<PlayerForm>>({});
  const [replaced, setReplaced] = useState<Partial<PlayerForm>>({});
  const form = { ...stored, ...typed };
  const start = { ...stored, ...replaced };
  const problem = playerProblem(form, players);

  const saveTeam = (team: string): void => void teamOnly.save({ id: stored.id, team });
  // Until Save, the team stands beside the stored name, so that pair must be free as well.
  const canSaveTeam = (of: Player): boolean =>
    !playerProblem(of, players) && !playerProblem({ ...stored, team: of.team }, players);

  function change(fields: Partial<PlayerForm>): void {
    const before = Object.keys(fields).map((field) => [field, stored[field as keyof PlayerForm]]);
    setReplaced((now) => ({ ...Object.fromEntries(before), ...now }));
    setTyped((now) => ({ ...now, ...fields }));

    const next = { ...form, ...fields };
    if (canSaveTeam(next)) {
      if ('team' in fields || next.team.trim() !== stored.team) saveTeam(next.team);
    } else if ('team' in fields && canSaveTeam(form)) {
      // A team that is refused leaves the old one, not the half that was saved on the way.
      saveTeam(start.team);
    }
  }

  const submit = (): void => void (problem || whole.save({ id: stored.id, ...typed }, onSaved));
  const hasChanges =
    form.name.trim() !== stored.name || form.team.trim() !== stored.team || form.hand !== stored.hand;
  return { form, start, problem, hasChanges, isSaving: whole.isSaving, change, submit };
}
