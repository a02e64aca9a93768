import { randomUUID } from 'node:crypto';
import { label, type Site, type Team } from '@safety/contract';
import { foldText } from '@safety/domain';
import { phrase } from '@safety/language';
import { saveSite } from '../../organization';
import { selectTeams, writeTeam } from '../../people';
import type { ImportJob } from '../importer';
import { checked, Rejection } from '../ledger';
import { Lookup } from '../lookup';
import { valueIn } from '../roster';
import type { SheetRow } from '../sheets/header-row';
import { isDepartment } from '../sheets/headings';
import { BadFile } from '../sheets/bad-file';

const MAX_NEW = 2000;

export interface Place {
  site: Site | undefined;
  teams: readonly Team[];
}

const keyOf = (name: string): string => foldText(name).replace(/\s+/g, ' ');

/** Names between semicolons. One that has a semicolon of its own is in quotation marks. */
function namesIn(list: string): string[] {
  return [...list.matchAll(/"((?:[^"]|""){1,400})"(?= ?(?:;|$))|[^; ][^;]*/g)].map(
    ([bare, quoted]) => quoted?.replaceAll('""', '"') ?? bare.trim(),
  );
}

/** The sites and teams that rows put people in. One that does not exist yet is added. */
export class Placement {
  private readonly sitesByName = new Lookup<Site>();
  private readonly teamsByName = new Lookup<Team>();
  private readonly teamsOf = new Lookup<Team>();
  private readonly members = new Map<Team, Set<string>>();
  private readonly added = new Set<Site | Team>();
  private readonly sites: Map<string | null, Site>;
  private readonly teams: Set<Team>;
  /** A team decides who is alerted for someone, so payroll's departments take nobody off theirs. */
  private readonly keepsTeams: boolean;

  private constructor(
    private readonly job: ImportJob,
    sites: Site[],
    teams: Team[],
  ) {
    this.sites = new Map(sites.map((site) => [site.id, site]));
    this.teams = new Set(teams);
    const column = job.table.column('teams');
    this.keepsTeams = column?.fixed === false && isDepartment(column.heading);
    for (const site of sites) this.sitesByName.add(keyOf(site.name), site);
    for (const team of teams) {
      this.teamsByName.add(keyOf(team.name), team);
      for (const id of team.memberIds) this.teamsOf.add(id, team);
    }
  }

  static async read(job: ImportJob): Promise<Placement> {
    const { db, orgId } = job.context;
    const sites = db.selectFrom('sites').select(['id', 'name', 'closed']);
    const teams = selectTeams(job.context).where('deleted', '=', false);
    return new Placement(
      job,
      await sites.where('orgId', '=', orgId).execute(),
      await teams.execute(),
    );
  }

  of({ id, siteId }: { id: string; siteId: string | null }): Place {
    return { site: this.sites.get(siteId), teams: this.teamsOf.get(id) };
  }

  /** Where a row puts someone who is now at `current`. */
  wanted(row: SheetRow, current: Place): Place {
    const { table, ledger } = this.job;
    const [site, teams] = [valueIn(table, row, 'site'), valueIn(table, row, 'teams')];
    const names = this.teamsByName.get(keyOf(teams))[0] ? [teams] : namesIn(teams);
    const listed = [...new Map(names.filter(Boolean).map((name) => [keyOf(name), name])).values()];
    const stays = this.keepsTeams && current.teams.length > 0;
    if (stays && teams && !current.teams.some(({ name }) => keyOf(name) === keyOf(teams))) {
      ledger.note(row, 'teams', 'They stay on their teams. To move them, head this column “Team”.');
    }
    return {
      site: site ? this.siteNamed(site) : current.site,
      teams:
        teams && !stays ? listed.flatMap((name) => this.teamsNamed(name, current)) : current.teams,
    };
  }

  move(row: SheetRow, userId: string, from: Place, { site, teams }: Place): void {
    if (site && !this.sites.has(site.id)) {
      this.sites.set(site.id, site);
      this.sitesByName.add(keyOf(site.name), site);
      this.added.add(site);
      this.job.ledger.note(row, 'site', 'This site is new.');
    }
    for (const team of teams.filter((one) => !this.teams.has(one))) {
      this.teams.add(team);
      this.teamsByName.add(keyOf(team.name), team);
      this.added.add(team);
      this.job.ledger.note(row, 'teams', 'This team is new, and needs a supervisor.');
    }
    if (this.added.size > MAX_NEW) {
      const reason = 'The file is over the limit of {{max, number}} new sites and teams.';
      throw new BadFile(phrase(reason, { max: MAX_NEW }), true);
    }
    for (const team of [...from.teams, ...teams]) {
      if (from.teams.includes(team) === teams.includes(team)) continue;
      const members = this.members.get(team) ?? new Set(team.memberIds);
      if (!members.delete(userId)) members.add(userId);
      this.members.set(team, members);
    }
  }

  async storeSites(): Promise<void> {
    for (const one of this.added) if ('closed' in one) await saveSite(this.job.context, one);
  }

  async storeTeams(): Promise<void> {
    const { context } = this.job;
    for (const [team, members] of this.members) {
      // Read again, since the same file may have deactivated its supervisor.
      const stored = await selectTeams(context).where('id', '=', team.id).executeTakeFirst();
      await writeTeam(context, stored, { ...(stored ?? team), memberIds: [...members] });
    }
  }

  private siteNamed(text: string): Site {
    const name = checked(label, text, 'site');
    const found = this.sitesByName.get(keyOf(name));
    return (
      found.find((site) => site.name === name) ??
      found[0] ?? { id: randomUUID(), name, closed: false }
    );
  }

  private teamsNamed(text: string, current: Place): Team[] {
    const name = checked(label, text, 'teams');
    const found = this.teamsByName.get(keyOf(name));
    const own = found.filter((team) => current.teams.includes(team));
    if (own.length > 0) return own;
    if (found.length > 1) throw new Rejection('teams', 'More than one team has this name.');
    const { orgId } = this.job.context;
    return [found[0] ?? { id: randomUUID(), orgId, name, supervisorId: null, memberIds: [] }];
  }
}
