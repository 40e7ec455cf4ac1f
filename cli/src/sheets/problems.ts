import { Failure } from '../failure';

const PROBLEMS_SHOWN = 1000;

export interface Place {
  file: string;
  /** Only in a workbook. */
  sheet?: string;
  /** Numbered as a spreadsheet shows them. */
  row?: number;
  column?: string;
}

export interface ListProblem extends Place {
  cause: string;
}

/** A file that cannot be read at all. The message continues a sentence that starts with its name. */
export class FileFault extends Error {
  constructor(
    message: string,
    readonly row?: number,
  ) {
    super(message);
  }
}

export const showPlace = ({ file, sheet, row, column }: Place) =>
  [file, sheet && `sheet ${sheet}`, row && `row ${row}`, column && `column ${column}`].filter(Boolean).join(', ');

export const showProblem = (problem: ListProblem) => `${showPlace(problem)}: ${problem.cause}`;

export function refusal(found: ListProblem[]) {
  // One row of a timetable is many records, which would each bring the same problem.
  const problems = [...new Map(found.map((problem) => [showProblem(problem), problem])).values()].sort(
    (a, b) =>
      a.file.localeCompare(b.file) || (a.sheet ?? '').localeCompare(b.sheet ?? '') || (a.row ?? 0) - (b.row ?? 0),
  );
  const lines = [
    ...problems.slice(0, PROBLEMS_SHOWN).map(showProblem),
    `Nothing was stored. Problems: ${problems.length}.`,
  ];
  return new Failure('invalid_input', lines.join('\n'), problems);
}
