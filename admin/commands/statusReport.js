import { formatUtcTime } from '../export/csvFormat.js';

function formatTable(rows) {
  const widths = rows[0].map((_cell, index) =>
    Math.max(...rows.map(row => row[index].length)),
  );
  return rows.map(row =>
    row
      .map((cell, index) => cell.padEnd(widths[index]))
      .join('  ')
      .trimEnd(),
  );
}

function describeAcknowledgement({ handledAt, isRecipient }) {
  if (handledAt) {
    return `handled ${formatUtcTime(handledAt)} UTC`;
  }
  return isRecipient ? 'waiting' : '-';
}

function describeSyncRequest(request) {
  if (!request) {
    return 'No sync has been requested.';
  }
  const state = request.handledAt
    ? 'handled by every recipient'
    : 'not yet handled';
  return `Last sync request: ${formatUtcTime(
    request.requestedAt,
  )} UTC, ${state}.`;
}

/** Formats the result of `getStatus` for a terminal. */
export function formatStatusReport({
  interviewers,
  formerMemberResponseCount,
  syncRequest,
}) {
  const rows = interviewers.map(interviewer => [
    `${interviewer.email}${interviewer.isDisabled ? ' (disabled)' : ''}`,
    String(interviewer.responseCount),
    describeAcknowledgement(interviewer),
    String(interviewer.draftCount ?? '-'),
  ]);
  if (formerMemberResponseCount > 0) {
    rows.push(['Former members', String(formerMemberResponseCount), '-', '-']);
  }
  return [
    ...formatTable([
      ['Interviewer', 'Responses', 'Last sync request', 'Drafts'],
      ...rows,
    ]),
    '',
    describeSyncRequest(syncRequest),
  ].join('\n');
}
