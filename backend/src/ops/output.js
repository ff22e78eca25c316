import { CommanderError } from 'commander';
import { Refusal } from '../common/refusal.js';
import { StartupError } from '../common/startup.js';

export const formatCount = count => count.toLocaleString('en');

export const formatTime = time =>
  time ? `${time.toISOString().slice(0, 16).replace('T', ' ')} UTC` : 'never';

/** Aligned lines. `columns` maps each heading to the function that gives a record's cell. */
export function table(records, columns) {
  if (records.length === 0) return ['There are none.'];
  const rows = [
    Object.keys(columns),
    ...records.map(record =>
      Object.values(columns).map(cellOf => cellOf(record) ?? ''),
    ),
  ];
  const widths = rows[0].map((_, column) =>
    rows.reduce((width, row) => Math.max(width, row[column].length), 0),
  );
  return rows.map(row =>
    row
      .map((cell, column) => cell.padEnd(widths[column]))
      .join('  ')
      .trimEnd(),
  );
}

export function problemLines({ problems = [], problemCount }) {
  const unlisted = problemCount - problems.length;
  return [
    ...problems.map(({ line, cause }) =>
      line ? `  Line ${line}: ${cause}` : `  ${cause}`,
    ),
    ...(unlisted > 0 ? [`  …and ${formatCount(unlisted)} more.`] : []),
  ];
}

export const printResult = lines => console.log(lines.join('\n'));

export function printFailure(error, { json }) {
  if (json)
    console.log(JSON.stringify({ detail: error.message, ...error.data }));

  // Commander has already said what is wrong with the command line.
  if (error instanceof CommanderError) return;
  if (error instanceof Refusal)
    console.error(
      [error.data.detail ?? error.message, ...problemLines(error.data)].join(
        '\n',
      ),
    );
  else console.error(error instanceof StartupError ? error.message : error);
}
