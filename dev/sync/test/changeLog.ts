/** What the users of a simulation have done, kept apart from the records as the reference for the result. */
export class ChangeLog {
  readonly createdIds = new Set<string>();
  readonly translatedWords = new Set<string>();
  pageTurnCount = 0;
  knewItCount = 0;
  /** For each edited field, the written values that no user has seen and replaced, oldest first. */
  readonly liveValuesByField = new Map<string, unknown[]>();

  /** `value` must differ from every other value written to `field` of the record `id`. */
  addFieldWrite(id: string, field: string, replacedValue: unknown, value: unknown): void {
    const key = getFieldKey(id, field);
    const liveValues = this.liveValuesByField.get(key) ?? [];
    this.liveValuesByField.set(key, [
      ...liveValues.filter((liveValue) => liveValue !== replacedValue),
      value,
    ]);
  }
}

export function getFieldKey(id: string, field: string): string {
  return `${id}.${field}`;
}
