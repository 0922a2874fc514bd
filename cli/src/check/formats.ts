import type { CheckReport } from '@iptv-player/sources';
import type { ListedItem } from './listing';
import { printable, printableJson } from './terminal';
import { describe } from './wording';

/** The pieces of a report; `pages` is null when no list was asked for. */
type Format = (
  report: CheckReport,
  pages: AsyncIterable<ListedItem[]> | null,
) => AsyncIterable<string>;

export const asJson: Format = async function* (report, pages) {
  const { verdict, type, httpStatus, warnings, counts, account, guide } = report;
  const summary = printableJson({
    verdict,
    message: describe(report).message,
    type,
    httpStatus,
    warnings,
    counts: { live: counts.live, movies: counts.movie, series: counts.series, radio: counts.radio },
    account: account && {
      expiresAt: account.expiresAt === null ? null : new Date(account.expiresAt),
      maxConnections: account.maxConnections,
    },
    guide: { found: guide?.found ?? false, channels: guide?.channels ?? 0 },
  });
  if (!pages) {
    yield `${summary}\n`;
    return;
  }
  yield `${summary.slice(0, -1)},"items":[`;
  let separator = '\n';
  for await (const page of pages) {
    yield separator + page.map(printableJson).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
};

function itemLine({ kind, name, categories, now, next, episodes }: ListedItem): string {
  const parts = [
    kind.padEnd('series'.length),
    name,
    categories.length > 0 && `[${categories.join('; ')}]`,
    now && `now: ${now}`,
    next && `next: ${next}`,
    episodes && `episodes: ${episodes}`,
  ];
  return `${printable(parts.filter(Boolean).join('  '))}\n`;
}

/** The verdict comes last, where a long list leaves it in view. */
export const asText: Format = async function* (report, pages) {
  for await (const page of pages ?? []) {
    yield page.map(itemLine).join('');
  }
  const { message, nextStep, warnings } = describe(report);
  yield `${message}\n${nextStep}\n`;
  for (const warning of warnings) {
    yield `\nWarning: ${warning.message}\n${warning.nextStep}\n`;
  }
};
