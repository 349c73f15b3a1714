import { expect } from '@playwright/test';

import { API_URL } from './urls';

async function findMailText(email: string, subject: string) {
  const response = await fetch(`${API_URL}/dev/mailbox/messages?to=${encodeURIComponent(email)}`);
  const messages: { subject: string; text: string }[] = await response.json();
  return messages.find((message) => message.subject === subject)?.text;
}

/** Resolves with the mail's text once the worker has sent it. */
export async function waitForMail(email: string, subject: string) {
  await expect.poll(() => findMailText(email, subject)).toBeDefined();
  return String(await findMailText(email, subject));
}

export async function waitForMailLink(email: string, subject: string) {
  const link = (await waitForMail(email, subject)).match(/https?:\/\/\S+/)?.[0];
  if (link === undefined) {
    throw new Error(`The mail with subject="${subject}" contains no link`);
  }
  return link;
}
