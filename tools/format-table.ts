/** One cell per column, keyed by the column's heading. */
export type TableRow = Record<string, string>;

/** `rows` as an aligned Markdown table. The first row's keys are the headings. */
export function formatTable(rows: readonly TableRow[]): string {
  const [firstRow] = rows;
  if (firstRow === undefined) return '(no rows)';

  const columns = Object.keys(firstRow).map((heading) => ({
    heading,
    width: Math.max(heading.length, ...rows.map((row) => row[heading]?.length ?? 0)),
  }));
  const lines = [
    columns.map(({ heading, width }) => heading.padEnd(width)),
    columns.map(({ width }) => '-'.repeat(width)),
    ...rows.map((row) => columns.map(({ heading, width }) => (row[heading] ?? '').padEnd(width))),
  ];
  return lines.map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}
