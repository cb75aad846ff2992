export interface Column {
  name: string;
  decode?: (stored: never) => unknown;
}

export type RowReader = (values: unknown[]) => Record<string, unknown>;

/** Turns a driver's list of values into a row. Copying a blank row is far quicker than growing one. */
export function rowReader(columns: Column[]): RowReader {
  const blank = Object.fromEntries(columns.map(({ name }) => [name, null]));
  return (values) => {
    const row: Record<string, unknown> = { ...blank };
    columns.forEach(({ name, decode }, index) => {
      const stored = values[index];
      row[name] = decode && stored !== null ? decode(stored as never) : stored;
    });
    return row;
  };
}
