import { useState } from 'react';
import { updateDeviceSettings } from '../browser/deviceSettings.js';
import { TEST_LOGINS } from '../testLogins.js';
import { Card, Row, SelectRow, SwitchRow } from './controls.js';

function Notice({ message, isError }) {
  return (
    <p className="notice" role={isError ? 'alert' : 'status'}>
      {message}
    </p>
  );
}

function SurveyRow({ survey, overview, runAction }) {
  const { id: surveyId, title, version } = survey;
  const isAssigned = survey.assigneeIds.includes(overview.userId);
  const isClosed = survey.status === 'closed';

  const toggleAssignment = () =>
    runAction(
      isAssigned ? 'unassignSurvey' : 'assignSurvey',
      { surveyId, emails: [overview.email] },
      `${isAssigned ? 'Unassigned' : 'Assigned'} ${title}.`,
    );
  const toggleStatus = () =>
    runAction(
      'setSurveyStatus',
      { surveyId, status: isClosed ? 'active' : 'closed' },
      `${isClosed ? 'Reopened' : 'Closed'} ${title}.`,
    );
  const publishNewVersion = () =>
    runAction('publishNewVersion', { surveyId }, `Published ${title} again.`);

  return (
    <Row
      label={title}
      hint={`Version ${version} · ${isClosed ? 'Closed' : 'Active'}`}
    >
      <div className="button-group">
        <button onClick={toggleAssignment}>
          {isAssigned ? 'Unassign' : 'Assign'}
        </button>
        <button onClick={toggleStatus}>{isClosed ? 'Reopen' : 'Close'}</button>
        <button onClick={publishNewVersion}>New version</button>
      </div>
    </Row>
  );
}

function Actions({ overview, selectEmail, runAction }) {
  const { email, workspaceId } = overview;
  const [password, setPassword] = useState(TEST_LOGINS[0].password);

  const requestSync = () =>
    runAction('requestSync', { workspaceId }, 'Requested a sync.');

  async function runRevokingAction(name, parameters, message) {
    const hint = 'The app notices at its next sync.';
    if (await runAction(name, parameters, `${message} ${hint}`)) {
      updateDeviceSettings({ revokedUserId: overview.userId });
    }
  }
  const changePassword = () =>
    runRevokingAction(
      'setPassword',
      { email, password },
      'Changed the password.',
    );
  const setDisabled = isDisabled =>
    isDisabled
      ? runRevokingAction(
          'setUserDisabled',
          { email, isDisabled },
          'Disabled the account.',
        )
      : runAction(
          'setUserDisabled',
          { email, isDisabled },
          'Enabled the account.',
        );

  return (
    <>
      <SelectRow
        label="Interviewer"
        choices={overview.emails.map(choice => [choice, choice])}
        value={email}
        onChange={selectEmail}
      />
      <SwitchRow
        label="Account disabled"
        value={overview.isDisabled}
        onChange={setDisabled}
      />
      <Row label="Password" hint="Ends their sessions">
        <input
          type="text"
          aria-label="New password"
          value={password}
          onChange={event => setPassword(event.target.value)}
        />
        <button onClick={changePassword}>Change</button>
      </Row>
      <Row label="Sync request" hint="To the whole workspace">
        <button onClick={requestSync}>Request sync</button>
      </Row>
      {overview.surveys.map(survey => (
        <SurveyRow
          key={survey.id}
          survey={survey}
          overview={overview}
          runAction={runAction}
        />
      ))}
    </>
  );
}

export function AdministratorCard({ office }) {
  const { overview, loadError, outcome } = office;

  return (
    <Card icon="business-outline" title="Administrator">
      {loadError && (
        <Notice message={`The office did not answer: ${loadError}`} isError />
      )}
      {overview && <Actions {...office} />}
      {outcome && <Notice {...outcome} />}
    </Card>
  );
}
