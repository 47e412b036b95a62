/** Invalid input or a refused operation. The CLI prints the message without a stack trace. */
export class AdminError extends Error {
  name = 'AdminError';
}

const MAX_LISTED_PROBLEMS = 20;

/** Throws one AdminError that lists `problems` under `summary`, if there are any. */
export function assertNoProblems(summary, problems) {
  if (problems.length === 0) {
    return;
  }
  const lines = problems.slice(0, MAX_LISTED_PROBLEMS);
  if (problems.length > lines.length) {
    lines.push(`and ${problems.length - lines.length} more`);
  }
  throw new AdminError([`${summary}:`, ...lines].join('\n  '));
}
