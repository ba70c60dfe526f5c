import { z } from 'zod';

const MAX_DATE_MS = 8.64e15;

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(MAX_DATE_MS);

/** A record whose fields merge in groups. A group that still holds its default values has timestamp 0. */
interface GroupedRecord<Group extends string> {
  updatedAt: Record<Group, number>;
}

interface FieldGroupRules<Fields> {
  /** Applies `changes` and stamps each group that they touch. */
  update: (record: Fields, changes: Partial<Fields>, now: number) => Fields;
  /** Takes each group from the record that changed it last. Commutative and idempotent. */
  merge: (first: Fields, second: Fields) => Fields;
  /** Lowers the group timestamps that are later than `now`. */
  clamp: (record: Fields, now: number) => Fields;
}

export function defineFieldGroups<Group extends string, Fields extends GroupedRecord<Group>>(
  groups: readonly Group[],
  fieldsByGroup: Record<Group, (keyof Fields)[]>,
): FieldGroupRules<Fields> {
  function serializeGroup(record: Fields, group: Group): string {
    return JSON.stringify(fieldsByGroup[group].map((field) => record[field]));
  }

  function isNewer(candidate: Fields, current: Fields, group: Group): boolean {
    const differenceMs = candidate.updatedAt[group] - current.updatedAt[group];
    // Equal timestamps are ordered by value, so that the order of arrival does not matter.
    return differenceMs === 0
      ? serializeGroup(candidate, group) > serializeGroup(current, group)
      : differenceMs > 0;
  }

  return {
    update(record, changes, now) {
      const updatedAt: Record<Group, number> = { ...record.updatedAt };
      for (const group of groups) {
        if (!fieldsByGroup[group].some((field) => field in changes)) continue;
        // An edit must supersede the value that it replaces, also when this device's clock is behind.
        updatedAt[group] = Math.max(now, updatedAt[group] + 1);
      }
      return { ...record, ...changes, updatedAt };
    },

    merge(first, second) {
      const updatedAt: Record<Group, number> = { ...first.updatedAt };
      const merged: Fields = { ...first, updatedAt };
      for (const group of groups) {
        if (!isNewer(second, first, group)) continue;
        updatedAt[group] = second.updatedAt[group];
        for (const field of fieldsByGroup[group]) merged[field] = second[field];
      }
      return merged;
    },

    clamp(record, now) {
      const updatedAt: Record<Group, number> = { ...record.updatedAt };
      for (const group of groups) updatedAt[group] = Math.min(updatedAt[group], now);
      return { ...record, updatedAt };
    },
  };
}
