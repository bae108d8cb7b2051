import { idField, MAX_REASON_LENGTH, reasonSchema } from '@hanip/rules';
import { InvalidArgumentError, Option } from 'commander';
import { getBorderCharacters, table } from 'table';
import { AppError, printable } from '../common/errors.js';

export const reasonOption = new Option('--reason <text>', 'why, for Activity').argParser(
  (typed) => {
    const { data } = reasonSchema.safeParse({ reason: typed });
    if (!data)
      throw new InvalidArgumentError(`Use 1 to ${MAX_REASON_LENGTH} printable characters.`);
    return data.reason;
  },
);

export function printLine(text) {
  console.log(printable(text));
}

// A cell is a value, or an array of lines.
export function printTable(head, rows, emptyMessage) {
  if (rows.length === 0) {
    printLine(emptyMessage);
    return;
  }
  const hasTallCells = rows[0].some(Array.isArray);
  const cells = rows.map((row) => row.map(toCell));
  const drawHorizontalLine = (index, count) => hasTallCells || index <= 1 || index === count;
  const border = getBorderCharacters('norc');
  console.log(table([head, ...cells], { border, drawHorizontalLine }).trimEnd());
}

function toCell(value) {
  return Array.isArray(value) ? value.map(printable).join('\n') : printable(value);
}

// Ids may be pasted with commas between them, or in capitals.
export function readIds(words) {
  const typedIds = words.flatMap((word) => word.split(/[\s,]+/)).filter(Boolean);
  return typedIds.map((typed) => {
    const { data: id } = idField.safeParse(typed);
    if (!id) throw new AppError('INVALID', `"${typed}" is not an id.`);
    return id;
  });
}
