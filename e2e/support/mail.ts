import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

/** Django's file backend ends each message with this line, and can append several messages to one file. */
const MESSAGE_SEPARATOR = `${'-'.repeat(79)}\n`;

const readMessageIds = new Set<string>();

/** Returns an address that no other test uses. */
export function createEmailAddress(): string {
  return `stitcher-${randomUUID().slice(0, 8)}@example.com`;
}

function getHeader(message: string, name: string): string {
  return new RegExp(`^${name}:\\s+(.*)$`, 'm').exec(message)?.[1] ?? '';
}

async function findUnreadMessage(mailDirectory: string, emailAddress: string): Promise<string | undefined> {
  const fileNames = (await readdir(mailDirectory)).sort();
  const contents = await Promise.all(
    fileNames.map((name) => readFile(path.join(mailDirectory, name), 'utf8')),
  );
  return contents
    .flatMap((content) => content.split(MESSAGE_SEPARATOR).slice(0, -1))
    .find(
      (message) =>
        getHeader(message, 'To') === emailAddress.toLowerCase() &&
        !readMessageIds.has(getHeader(message, 'Message-ID')),
    );
}

/** Waits for the next unread message to `emailAddress`, and resolves to the code in its subject. */
export async function readSignInCode(emailAddress: string): Promise<string> {
  const mailDirectory = process.env.E2E_MAIL_DIRECTORY;
  if (!mailDirectory)
    throw new Error('With E2E_API_URL, set E2E_MAIL_DIRECTORY to the directory in its EMAIL_URL');
  let message: string | undefined;
  await expect
    .poll(
      async () => (message = await findUnreadMessage(mailDirectory, emailAddress)),
      `mail to ${emailAddress}`,
    )
    .toBeDefined();
  readMessageIds.add(getHeader(message ?? '', 'Message-ID'));
  return getHeader(message ?? '', 'Subject').slice(0, 6);
}
