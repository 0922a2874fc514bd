import type { Generations, Swap } from '../cache/generations';
import { guideTables, listTables } from '../cache/schema';
import type { CatalogueImport } from '../model/catalogue';
import type { Notify } from '../model/library';
import { createGuideWriter } from './guideWriter';
import { createListWriter } from './listWriter';
import { StageClosed, type Stage } from './stage';

export function createImport(
  generations: Generations,
  notify: Notify,
  sourceId: string,
  replace: boolean,
): CatalogueImport {
  const { database } = generations;
  const held = new Set<number>();
  const whole: Swap[] = [];
  let channelList: number | undefined;
  let published = false;
  let closed = false;
  let mustReplace = replace;

  const release = (generation: number): void => {
    held.delete(generation);
    generations.release(generation);
  };

  async function swapInWhole(): Promise<void> {
    const replacing = mustReplace;
    const swapped = await database.task(async sql => {
      if (closed || !(mustReplace || whole.length)) {
        return null;
      }
      const swaps = [...whole];
      await generations.swap(sql, sourceId, swaps, mustReplace);
      whole.splice(0, swaps.length);
      mustReplace = false;
      return swaps;
    });
    if (swapped) {
      if (replacing || swapped.some(swap => swap.slots[0] !== 'guide')) {
        notify('catalogue');
      }
      if (replacing) {
        notify('details');
      }
      if (replacing || swapped.some(swap => swap.slots[0] === 'guide')) {
        notify('guide');
      }
    }
  }

  async function openStage(tables: (generation: number) => string): Promise<Stage> {
    const generation = await database.task(async sql => {
      const id = await generations.create(sql, tables);
      held.add(id);
      if (closed) {
        release(id);
      }
      return id;
    });
    let completed = false;
    return {
      sourceId,
      generation,
      generations,
      step: work =>
        database.task(sql =>
          held.has(generation) && !completed ? work(sql) : Promise.reject(new StageClosed()),
        ),
      async complete(slots) {
        if (!held.has(generation)) {
          return;
        }
        completed = true;
        whole.push({ generation, slots });
        if (slots.includes('live')) {
          channelList = generation;
        }
        if (published) {
          await swapInWhole();
        }
      },
      async discard() {
        if (!completed) {
          release(generation);
          await generations.sweepQuietly();
        }
      },
    };
  }

  return {
    sink: {
      openList: async (list, categories) =>
        createListWriter(await openStage(listTables), list, categories),
      openGuide: async () =>
        createGuideWriter(
          await openStage(guideTables),
          () => channelList ?? generations.inSlot(sourceId, 'live'),
        ),
    },
    publish() {
      published = true;
      return swapInWhole();
    },
    async close() {
      // A swap that is already queued still goes through.
      await database.task(async () => {
        closed = true;
        Array.from(held).forEach(release);
      });
      await generations.sweepQuietly();
    },
  };
}
