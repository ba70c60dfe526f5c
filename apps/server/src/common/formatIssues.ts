const MAX_REPORTED_ISSUE_COUNT = 5;

interface ValidationIssue {
  readonly message: string;
  readonly path?: readonly (PropertyKey | { key: PropertyKey })[];
}

function formatIssue({ message, path = [] }: ValidationIssue): string {
  const keys = path.map((segment) => String(typeof segment === 'object' ? segment.key : segment));
  return keys.length === 0 ? message : `${keys.join('.')}: ${message}`;
}

export function formatIssues(issues: readonly ValidationIssue[]): string {
  return issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(formatIssue).join('; ');
}
