import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { getSystemErrorMap } from 'node:util';
import { StartupError } from '../common/startup.js';
import { StockFeedService } from '../stock-feed/stock-feed.service.js';
import { CENTRE_OPTION, findCentre } from './centre.commands.js';
import { loadOptions } from './ops.validator.js';
import { formatCount, problemLines } from './output.js';

async function* bytesOf(file) {
  // `npm run` moves to the repository's root, and keeps the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  try {
    yield* createReadStream(path);
  } catch (error) {
    throw new StartupError(
      `Cannot read ${path}: ${getSystemErrorMap().get(error.errno)[1]}.`,
    );
  }
}

function showStatus(text) {
  process.stderr.write(`\r${text}`);
  process.stderr.clearLine(1);
}

const showProgress = share =>
  showStatus(
    share < 1
      ? `Reading the file: ${Math.floor(share * 100)}%`
      : 'Comparing with the stock…',
  );

function showReport(report, { dryRun }) {
  const { problemCount, unauthorised, unauthorisedBrands } = report;
  const changes = ['added', 'changed', 'removed'].map(
    kind => `${formatCount(report[kind])} ${kind}`,
  );
  const lines = [
    dryRun ? 'Dry run: nothing was saved.' : 'The stock is loaded.',
    `Rows read: ${formatCount(report.rows)}`,
    `Parts: ${changes.join(', ')}`,
  ];
  if (unauthorised > 0) {
    lines.push(
      `Parts hidden from buyers: ${formatCount(unauthorised)}. The centre is not authorised for ${unauthorisedBrands.join(', ')}.`,
    );
  }
  if (problemCount > 0) lines.push('Skipped:', ...problemLines(report));
  return lines;
}

export const stockCommands = [
  {
    usage: 'stock:load <file>',
    about:
      "Prices include VAT. Replace a centre's stock with a CSV file that has columns for part number, brand, description, price and quantity.",
    options: {
      ...CENTRE_OPTION,
      '--merge': 'keep the parts that the file does not name',
      '--brand <brand>': 'the brand of rows that name none',
      '--encoding <name>': 'if the file is not UTF-8, such as windows-1254',
      '--dry-run': 'report what would happen, and change nothing',
      '--skip-bad-rows': 'load the good rows of a file with problems',
      '--allow-shrink': 'let the file remove more than half of the parts',
    },
    schema: loadOptions,
    async run(services, { centre: id, ...options }, file) {
      const centre = await findCentre(services, id);
      const load = onProgress =>
        services
          .get(StockFeedService)
          .load(centre, bytesOf(file), { ...options, onProgress });
      const isWatched = process.stderr.isTTY && !options.json;
      return isWatched
        ? load(showProgress).finally(() => showStatus(''))
        : load();
    },
    show: showReport,
  },
];
