import { Card, Row } from './controls.js';

function formatSummary({
  receivedAt,
  surveyVersion,
  answers,
  attachments,
  gps,
}) {
  return [
    new Date(receivedAt).toLocaleTimeString(),
    `Version ${surveyVersion}`,
    `Answers: ${answers.length}`,
    `Files: ${attachments.length}`,
    gps ? 'GPS' : 'No GPS',
  ].join(' · ');
}

export function ReceivedCard({ overview }) {
  const { responses, responseCount, surveys } = overview;
  const titlesById = new Map(surveys.map(({ id, title }) => [id, title]));

  return (
    <Card
      icon="file-tray-full-outline"
      title={`Received by the office (${responseCount})`}
    >
      {responses.length === 0 && (
        <Row
          label="Nothing yet"
          hint="Finished interviews appear here once they upload."
        />
      )}
      {responses.map(response => (
        <details key={response.id}>
          <Row
            as="summary"
            label={titlesById.get(response.surveyId) ?? response.surveyId}
            hint={formatSummary(response)}
          />
          <pre>{JSON.stringify(response, null, 2)}</pre>
        </details>
      ))}
    </Card>
  );
}
