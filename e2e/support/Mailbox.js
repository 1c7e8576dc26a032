import { expect } from '@playwright/test';

/** Reads the mail that the dev server's worker has delivered. */
export class Mailbox {
  constructor(anonymousApi) {
    this.api = anonymousApi;
  }

  /** Returns the messages to `email` whose subject matches `subjectPattern`, newest first. */
  async listMessages(email, subjectPattern = /./) {
    const { items } = await this.api.get('/dev/mail', { to: email });
    return items.filter(({ subject }) => subjectPattern.test(subject));
  }

  /** Waits until more than `previousCount` messages match, and returns the newest. */
  async waitForMessage(email, subjectPattern, previousCount = 0) {
    await expect
      .poll(async () => (await this.listMessages(email, subjectPattern)).length, {
        message: `mail to ${email} with a subject matching ${subjectPattern}`,
        intervals: [100, 250],
      })
      .toBeGreaterThan(previousCount);
    const [newestMessage] = await this.listMessages(email, subjectPattern);
    return newestMessage;
  }

  /** Runs `requestCode`, and returns the sign-in code that it causes to be sent to `email`. */
  async captureSignInCode(email, requestCode) {
    const previousCount = (await this.listMessages(email, /code/i)).length;
    await requestCode();
    const { text } = await this.waitForMessage(email, /code/i, previousCount);
    return /\b\d{6}\b/.exec(text)[0];
  }
}
