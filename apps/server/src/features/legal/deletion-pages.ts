import { DELETION_CONFIRMATION } from '@streetglow/api/contracts/account-deletion';
import { escapeUTF8 as escapeHtml } from 'entities';
import type { ServerSettings } from '../../infrastructure/context.ts';
import { renderEmailLink, type Page } from './page-layout.ts';

export type DeletionForm = { email: string; code: string; confirmation: string };
export type DeletionFormErrors = Partial<DeletionForm>;

const FIELDS: Record<keyof DeletionForm, { label: string; attributesHtml: string }> = {
  // `type="email"` would refuse or rewrite the international addresses that the app accepts.
  email: { label: 'E-mail address', attributesHtml: 'inputmode="email" autocomplete="email" autocapitalize="none"' },
  code: { label: 'Code', attributesHtml: 'inputmode="numeric" autocomplete="one-time-code"' },
  confirmation: {
    label: `Type ${DELETION_CONFIRMATION} to confirm`,
    attributesHtml: 'autocomplete="off" autocapitalize="characters"',
  },
};

export function renderEmailPage({ contactEmail }: ServerSettings, email = '', errorMessage?: string): Page {
  return {
    title: 'Delete your account',
    bodyHtml: `
      <p>In the Streetglow app, open Account, then Delete account. Without the app, enter your address and we’ll send you a code.</p>
      <form method="post" action="delete-account">
        <input type="hidden" name="step" value="send-code">
        ${renderField('email', email, errorMessage)}
        <button>Send me a code</button>
      </form>

      <h2>What gets erased</h2>
      <ul>
        <li>Your profile, settings and hidden zones</li>
        <li>Your activities, pins and photos</li>
        <li>Your friends and messages</li>
      </ul>
      <p>Your account disappears at once, its share of the glow within a day, and all of its data within 30 days.
        To keep a copy, export your data in the app first.</p>

      <h2>Signed in with Apple?</h2>
      <p>Use the address you shared with Streetglow. If you chose Hide My Email, you’ll find it in your Apple Account
        under Sign in with Apple. If you can’t get a code, write to ${renderEmailLink(contactEmail)}.</p>`,
  };
}

export function renderConfirmationPage(form: DeletionForm, errors: DeletionFormErrors = {}): Page {
  return {
    title: 'Check your inbox',
    bodyHtml: `
      <p>Enter the code we sent to <strong>${escapeHtml(form.email)}</strong>. It works for 10 minutes.</p>
      <p>Your activities, pins, photos, friends and messages will be erased. <strong>This can’t be undone.</strong></p>
      <form method="post" action="delete-account">
        <input type="hidden" name="step" value="confirm">
        <input type="hidden" name="email" value="${escapeHtml(form.email)}">
        ${renderField('code', form.code, errors.code)}
        ${renderField('confirmation', form.confirmation, errors.confirmation)}
        <button class="destructive">Delete my account</button>
      </form>
      <p>No code? Look in your spam folder, or <a href="delete-account">start again</a>.</p>`,
  };
}

/** The wording is the same whether or not an account existed. */
export function renderCompletionPage(email: string): Page {
  return {
    title: 'It’s done',
    bodyHtml: `
      <p>If <strong>${escapeHtml(email)}</strong> had a Streetglow account, it’s now deleted and signed out everywhere.
        Its share of the glow is gone within a day, and all of its data within 30 days.</p>
      <p>Thanks for lighting up the streets with us.</p>`,
  };
}

function renderField(name: keyof DeletionForm, value: string, errorMessage?: string): string {
  const { label, attributesHtml } = FIELDS[name];
  const errorAttributesHtml = errorMessage ? `aria-invalid="true" aria-describedby="${name}-error" autofocus` : '';
  const errorHtml = errorMessage
    ? `<p id="${name}-error" class="error" role="alert">${escapeHtml(errorMessage)}</p>`
    : '';
  return `
    <label for="${name}">${label}</label>
    <input id="${name}" name="${name}" value="${escapeHtml(value)}" required spellcheck="false" ${attributesHtml} ${errorAttributesHtml}>
    ${errorHtml}`;
}
