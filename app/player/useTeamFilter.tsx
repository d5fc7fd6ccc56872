import { type ReactElement, useMemo, useState } from 'react';
import { TeamSheet } from '@/components/player/TeamSheet';
import { Chip } from '@/components/ui/Chip';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { useSettingsSave } from '@/hooks/writes';
import { findTeam, type Team, teamsOf } from '@/services/roster/teams';
import { forgetAdded } from './just-added';

interface TeamFilter {
  /** Undefined for all teams, and when the remembered one has no member left. */
  team: Team | undefined;
  choose: (name: string | null) => void;
  /** Names the team and opens the sheet. Null while nobody has a team. */
  chip: ReactElement | null;
  /** For the screen's sheet. */
  sheet: ReactElement | null;
}

/** The remembered team, which Players and the team table share. */
export function useTeamFilter(): TeamFilter {
  const { t } = useText();
  const { players, settings } = useLibrary();
  const save = useSettingsSave();
  const [isChoosing, setIsChoosing] = useState(false);
  const teams = useMemo(() => teamsOf(players), [players]);
  const team = findTeam(teams, settings.teamFilter);
  const close = (): void => setIsChoosing(false);
  function choose(teamFilter: string | null): void {
    forgetAdded();
    void save({ teamFilter }, close);
  }
  return {
    team,
    choose,
    chip: teams.length ? (
      <Chip
        testID="team-filter"
        role="button"
        aria-checked={undefined}
        icon="filter-list"
        label={team?.name ?? t('teams.all')}
        selected={team !== undefined}
        className="shrink"
        onPress={() => setIsChoosing(true)}
      />
    ) : null,
    sheet: isChoosing ? <TeamSheet teams={teams} chosen={team} onPick={choose} onDismiss={close} /> : null,
  };
}
