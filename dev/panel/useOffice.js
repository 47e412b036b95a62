import { useEffect, useState } from 'react';
import { sendPanelCommand } from '../browser/panelCommands.js';
import { TEST_LOGINS } from '../testLogins.js';

const EMAIL_KEY = 'doorstep.panelEmail';
const POLL_INTERVAL_MS = 2000;

async function requestOffice(path, options) {
  const response = await fetch(`/office/${path}`, options);
  const body = await response.json();
  if (!response.ok) {
    throw new Error(body.message);
  }
  return body;
}

/** Polls the office's data for the selected account, and runs administrator actions. */
export function useOffice() {
  const [email, selectEmail] = useState(
    sessionStorage.getItem(EMAIL_KEY) ?? TEST_LOGINS[0].email,
  );
  const [{ overview, loadError }, setLoadResult] = useState({});
  const [outcome, setOutcome] = useState(null);

  useEffect(() => sessionStorage.setItem(EMAIL_KEY, email), [email]);

  // `outcome` is a dependency so that an action's effect shows at once.
  useEffect(() => {
    let isActive = true;
    let timer;
    async function poll() {
      const result = await requestOffice(
        `?${new URLSearchParams({ email })}`,
      ).then(
        body => ({ overview: body }),
        error => ({ loadError: error.message }),
      );
      if (isActive) {
        setLoadResult(result);
        timer = setTimeout(poll, POLL_INTERVAL_MS);
      }
    }
    poll();
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [email, outcome]);

  useEffect(() => {
    if (overview?.hasPushMessages) {
      sendPanelCommand('deliverPushMessages');
    }
  }, [overview]);

  /** Resolves with whether the action succeeded. */
  async function runAction(name, parameters, successMessage) {
    try {
      await requestOffice(name, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(parameters),
      });
      setOutcome({ message: successMessage, isError: false });
      return true;
    } catch (error) {
      setOutcome({ message: error.message, isError: true });
      return false;
    }
  }

  return { overview, loadError, outcome, selectEmail, runAction };
}
