/**
 * One status letter for each id of the form `<group>-<two digits>`, such as a question's id or a date. The number is the
 * position in the group's string: `{ mars: 's-m' }` gives `mars-01` the status `s`, `mars-03` the status `m` and `mars-02`
 * none. The progress record is saved whole after every activity, and this keeps it small.
 */
type StatusTable = Readonly<Record<string, string>>;

const NO_STATUS = '-';

function parseId(id: string): { group: string; index: number } {
  const separatorIndex = id.lastIndexOf('-');
  return { group: id.slice(0, separatorIndex), index: Number(id.slice(separatorIndex + 1)) - 1 };
}

export function getStatus(table: StatusTable, id: string): string {
  const { group, index } = parseId(id);
  return table[group]?.[index] ?? NO_STATUS;
}

export function setStatuses(table: StatusTable, statusesById: Record<string, string>): StatusTable {
  const nextTable = { ...table };
  for (const [id, status] of Object.entries(statusesById)) {
    const { group, index } = parseId(id);
    const statuses = (nextTable[group] ?? '').padEnd(index, NO_STATUS);
    nextTable[group] = statuses.slice(0, index) + status + statuses.slice(index + 1);
  }
  return nextTable;
}

export function findIds(table: StatusTable, matchingStatuses: readonly string[]): string[] {
  return Object.entries(table).flatMap(([group, statuses]) =>
    [...statuses].flatMap((status, index) =>
      matchingStatuses.includes(status) ? `${group}-${String(index + 1).padStart(2, '0')}` : [],
    ),
  );
}
