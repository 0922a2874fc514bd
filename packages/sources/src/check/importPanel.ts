import { SourceFailure } from '../failure';
import type { PanelConnection } from '../model/connection';
import type { CheckStep, Verdict } from '../model/report';
import type { CategoryRow, ItemRow } from '../model/rows';
import { readCategories, readPanelList } from '../xtream/panelList';
import { createPictureReader, panelRow, type PanelListName } from '../xtream/panelRow';
import type { CheckContext } from './context';
import { totalOf } from './findings';
import { importList, type ListIntake } from './importList';

interface PanelList {
  name: PanelListName;
  step: CheckStep;
  categories: string;
  action: string;
}

const LISTS: PanelList[] = [
  { name: 'live', step: 'channels', categories: 'get_live_categories', action: 'get_live_streams' },
  { name: 'movie', step: 'movies', categories: 'get_vod_categories', action: 'get_vod_streams' },
  { name: 'series', step: 'series', categories: 'get_series_categories', action: 'get_series' },
];
/** After these, asking for another list is no use. */
const FINAL: Verdict[] = ['offline', 'no_space'];
/** Panels ban clients that walk their categories at full speed. */
const PAUSE_BETWEEN_CATEGORIES = 200;

async function readRows(
  { session }: CheckContext,
  panel: PanelConnection,
  { name, action }: PanelList,
  categories: CategoryRow[],
  intake: ListIntake,
): Promise<void> {
  const picture = createPictureReader(panel);
  let received = 0;

  /** Resolves to whether any row was of another category than the one asked for. */
  async function read(categoryId?: string): Promise<boolean> {
    let hasStrangers = false;
    received = 0;
    await readPanelList(session, panel, { action, category_id: categoryId }, raw => {
      const rows = raw
        .map(row => panelRow(name, row, picture))
        .filter((row): row is ItemRow => row !== null);
      received += raw.length;
      hasStrangers ||= !!categoryId && rows.some(row => !row.categoryIds.includes(categoryId));
      return intake.add(rows, raw.length - rows.length);
    });
    return hasStrangers;
  }

  try {
    await read();
  } catch (error) {
    const verdict = error instanceof SourceFailure ? error.verdict : null;
    const wasCutOff = verdict === 'incomplete' || (verdict === 'timeout' && received > 0);
    if (!wasCutOff || !categories.length) {
      throw error;
    }
    // The rows read so far stay, since those with no category cannot be asked for again.
    intake.recount();
    let total = 0;
    for (const { id } of categories) {
      const before = total && received;
      await session.wait(PAUSE_BETWEEN_CATEGORIES);
      const ignoresCategory = (await read(id)) && received === before;
      total += received;
      if (ignoresCategory) {
        break;
      }
    }
    if (!total) {
      throw error;
    }
  }
}

/** Imports a panel's lists one at a time. It throws unless at least one had something in it. */
export async function importPanel(
  context: CheckContext,
  panel: PanelConnection,
  needsCategories: boolean,
): Promise<void> {
  const { session, findings } = context;
  const failures: SourceFailure[] = [];
  for (const list of LISTS) {
    findings.mark({ [list.step]: 'running' });
    const before = totalOf(findings.counts);
    try {
      let lacksCategories = false;
      const categories = await readCategories(session, panel, list.categories).catch(error => {
        if (needsCategories || FINAL.includes(context.failureOf(error).verdict)) {
          throw error;
        }
        lacksCategories = true;
        return [];
      });
      await importList(context, list.name, categories, intake =>
        readRows(context, panel, list, categories, intake),
      );
      findings.hasFailedList ||= lacksCategories && totalOf(findings.counts) > before;
      findings.hasSucceeded = totalOf(findings.counts) > 0;
      findings.mark({ [list.step]: 'passed' });
    } catch (error) {
      const failure = context.failureOf(error);
      findings.hasFailedList = true;
      findings.mark({ [list.step]: 'failed' });
      if (FINAL.includes(failure.verdict)) {
        failures.unshift(failure);
        break;
      }
      failures.push(failure);
    }
  }
  if (!findings.hasSucceeded) {
    throw failures[0] ?? new SourceFailure('empty');
  }
}
