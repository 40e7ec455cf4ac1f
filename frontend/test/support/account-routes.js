import { PASSWORD, tokenLasting } from './records';
import { refuse } from './refusal';

const accept = () => undefined;

export function accountRoutes(server) {
  function checkPassword({ email = server.data.account.email, password }) {
    if (email !== server.data.account.email || password !== PASSWORD) refuse('wrong_credentials');
  }

  return {
    'POST /auth/sign-up': accept,
    'POST /auth/sign-in': ({ body }) => {
      checkPassword(body);
      return server.data.account.emailVerified ? { token: tokenLasting(90) } : refuse('email_unverified');
    },
    'POST /auth/resend': accept,
    'POST /auth/request-reset': accept,
    'POST /auth/renew': () => ({ token: tokenLasting(90) }),
    'POST /auth/sign-out': accept,
    'GET /config': () => server.data.config,
    'GET /account': () => server.data.account,
    'GET /account/export': () => server.data,
    'POST /account/delete': ({ body }) => {
      checkPassword(body);
      server.sessionEnded = true;
    },
    'GET /prefs': () => server.data.prefs,
    'PATCH /prefs': ({ body }) => Object.assign(server.data.prefs, body),
    'POST /calendar': () => {
      server.data.account.hasCalendar = true;
      return { url: `https://rehab.example/calendar/secret-${server.calls.length}.ics` };
    },
    'DELETE /calendar': () => void (server.data.account.hasCalendar = false),
    'POST /devices': ({ body }) => void server.devices.push(body),
  };
}
